import { readFileSync } from 'node:fs';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createApp } from '../../src/createApp.js';
import { createServices } from '../../src/services.js';
import { countingIds } from '../support/random.js';

// Jest maps every asset to the same module id, so one file serves for all three font weights.
const FONT_PATH = 'node_modules/@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf';
const RENDERED_PAGE = {
  jpegBase64: readFileSync('assets/sample-plan.jpg', 'base64'),
  widthUnits: 1224,
  heightUnits: 792,
};
const CANVAS_LAYOUT = { width: 390, height: 660 };

/** The centre of the area between the hint bar and the zoom controls, where a new design shows its source. */
export const SOURCE_POSITION = { x: 195, y: 342 };

// Jest has no web view. journeys/phoneRenderer.spec.js tests the real renderer.
const pdfRendererStub = {
  open: async () => ({ pageCount: 2, render: async () => RENDERED_PAGE, close: async () => {} }),
};

configure({ asyncUtilTimeout: 20_000 });

/** Renders the app on its phone adapters, with empty storage. Returns the services. */
export async function renderApp() {
  const services = { ...createServices(), newId: countingIds(), pdfRenderer: pdfRendererStub };
  services.files = { ...services.files, readBundled: async () => new Uint8Array(readFileSync(FONT_PATH)) };
  for (const key of await services.storage.list()) await services.storage.delete(key);
  const App = createApp(services);
  render(<App />);
  await screen.findByText('No designs yet');
  return services;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

export async function submitField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

/** fireGestureHandler sends no touch events, so this calls the gesture's touch callbacks. */
export async function tapCanvas(...positions) {
  for (const position of positions) {
    const { handlers } = getByGestureTestId('canvas');
    const event = { changedTouches: [{ id: 0, ...position }] };
    await act(async () => {
      handlers.onTouchesDown(event);
      handlers.onTouchesUp(event);
    });
  }
}

export async function createProject() {
  await pressButton('New');
  await submitField('Project name', 'North lot');
  await pressControl('radio', '120 V');
  await pressButton('Save');
  fireEvent(await screen.findByTestId('canvas'), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
}
