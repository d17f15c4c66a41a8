import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createProject, renderApp, SOURCE_POSITION, tapCanvas } from '../renderApp.js';

jest.useFakeTimers();

test('the hardware Back button closes the editor and stays on the canvas', async () => {
  await renderApp();
  await createProject();
  await tapCanvas(SOURCE_POSITION);
  expect(screen.getByLabelText('Node editor')).toBeOnTheScreen();

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryByLabelText('Node editor')).not.toBeOnTheScreen();
  expect(screen.getByTestId('canvas')).toBeOnTheScreen();
});
