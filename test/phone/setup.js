import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

setUpTests();

// Hermes has no Buffer global. If @exodus/bytes finds one at import, it assumes that TextDecoder is Node's.
const { Buffer } = globalThis;
delete globalThis.Buffer;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
