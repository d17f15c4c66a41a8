import { act, render, screen } from '@testing-library/react-native';
import { pdfRenderer } from '../../src/features/plan/pdf/pdfRenderer.js';

// Metro replaces a 'use dom' module with a web view. Here it is a host element that exposes its props.
jest.mock('../../src/features/plan/pdf/PdfWebView.js', () => 'PdfWebView');

test('the web view is mounted only while a PDF is open', async () => {
  render(<pdfRenderer.Host />);
  expect(screen.toJSON()).toBeNull();

  let openPromise;
  act(() => {
    openPromise = pdfRenderer.open(Uint8Array.of(1, 2, 3));
  });
  const { takeJobs, finishJob } = screen.toJSON().props;
  const [openJob] = await takeJobs(true);
  await finishJob(openJob.id, { value: 1 });

  const pdf = await openPromise;
  await act(() => pdf.close());
  expect(screen.toJSON()).toBeNull();
});
