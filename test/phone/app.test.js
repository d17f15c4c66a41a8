import { PDFDocument } from '@cantoo/pdf-lib';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import {
  createProject,
  pressButton,
  pressControl,
  renderApp,
  SOURCE_POSITION,
  submitField,
  tapCanvas,
} from './renderApp.js';

jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-print');
jest.mock('expo-sharing');

const POLE_POSITION = { x: SOURCE_POSITION.x + 140, y: SOURCE_POSITION.y };
const SEGMENT_POSITION = { x: SOURCE_POSITION.x + 70, y: SOURCE_POSITION.y };

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  services = await renderApp();
});

/** One 1,200 VA pole on 100 ft of #12 Cu at 120 V. */
async function createSinglePoleProject() {
  await createProject();
  await pressButton('Add Pole');
  await tapCanvas(SOURCE_POSITION, POLE_POSITION);
  await pressButton('Select');
  await tapCanvas(POLE_POSITION);
  await submitField('Pole load', '1200');
  await tapCanvas(SEGMENT_POSITION);
  await submitField('Manual length', '100');
}

async function importPlan() {
  const file = new File(Paths.cache, 'plan.pdf');
  file.write('%PDF-');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: file.name, size: 5, uri: file.uri }] });
  await pressButton('Import Plan');
  await pressButton('Page 2');
  await screen.findByTestId('plan', { includeHiddenElements: true });
}

test('Results shows the voltage drop of a circuit drawn by touch', async () => {
  await createSinglePoleProject();
  await pressButton('Results');
  expect(await screen.findByTestId('summary')).toHaveTextContent(/3\.33%.*4\.00 V.*116\.00 V/);
});

test('Share passes a three-page PDF to the share sheet', async () => {
  await createSinglePoleProject();
  await importPlan();
  await pressButton('Export');
  await pressButton('Share');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
  const pdf = await PDFDocument.load(await new File(uri).bytes());
  expect(pdf.getTitle()).toBe('North lot: voltage drop calculation');
  expect(pdf.getPageCount()).toBe(3);
});

test('Print passes the PDF to the print service', async () => {
  await createSinglePoleProject();
  await pressButton('Export');
  await pressButton('Print');
  expect(new File(printAsync.mock.lastCall[0].uri).name).toBe('North lot - Voltage drop.pdf');
});

test('a rejected connection gives haptic feedback', async () => {
  await createSinglePoleProject();
  await pressButton('Connect');
  await tapCanvas(POLE_POSITION, SOURCE_POSITION);
  expect(notificationAsync).toHaveBeenCalledWith('error');
});

test('entering the background saves without waiting for the autosave timer', async () => {
  await createProject();
  await pressButton('Add Pole');
  await tapCanvas(POLE_POSITION);
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
  expect(await services.storage.list()).toContainEqual(expect.stringMatching(/-2\.json$/));
});

test('Sync Settings offers the directory picker once sync is enabled', async () => {
  await pressButton('Sync Settings');
  await pressControl('switch', 'Keep a cloud copy');
  expect(await screen.findByRole('button', { name: 'Choose folder' })).toBeEnabled();
});
