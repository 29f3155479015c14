import 'react-native-gesture-handler/jestSetup';

import { resetCapture } from './standIns/capture';
import { freshDevice, wipeDevice } from './standIns/device';
import { resetNotifications } from './standIns/notifications';
import { resetSharing } from './standIns/sharing';

jest.mock('expo-sqlite', () => require('./standIns/sqlite'));
jest.mock('expo-file-system', () => require('./standIns/fileSystem'));
jest.mock('expo-crypto', () => require('./standIns/crypto'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageCode: 'en', languageTag: 'en-IE', regionCode: 'IE', currencyCode: 'EUR' },
  ]),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./standIns/modal'));
beforeEach(() => void (require('./standIns/modal').modals.closing = 0));

jest.mock('expo-image-manipulator', () => require('./standIns/imageManipulator'));
jest.mock('@/src/features/reading/data/ocr', () => require('./standIns/reading'));
jest.mock('@/src/infrastructure/pdf/pdfHost', () => require('./standIns/reading'));
jest.mock('@/src/infrastructure/pdf/PdfEngineView', () => 'PdfEngineView');
afterEach(() => require('./standIns/reading').resetReading());

jest.mock('expo-notifications', () => require('./standIns/notifications'));

jest.mock('expo-sharing', () => require('./standIns/sharing'));
jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(),
}));
jest.mock('expo-print', () => require('./standIns/print'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('./standIns/listLayout'),
);

jest.mock('expo-camera', () => require('./standIns/capture').expoCamera);
jest.mock('expo-haptics', () => require('./standIns/capture').haptics);
jest.mock('expo-image-picker', () => require('./standIns/capture').imagePicker);
jest.mock('expo-document-picker', () => require('./standIns/capture').documentPicker);
jest.mock('react-native-document-scanner-plugin', () => require('./standIns/capture').scanner);
jest.mock('expo-file-system/legacy', () => require('./standIns/capture').contentResolver);

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-secure-store', () => require('./standIns/secureStore'));

beforeEach(freshDevice);
beforeEach(resetCapture);
beforeEach(resetNotifications);
beforeEach(resetSharing);

afterEach(async () => {
  await require('@testing-library/react-native/pure').cleanupAsync();
  // Lets the app's background work end before its database goes. This timer is never faked.
  await require('node:timers/promises').setImmediate();
  await require('@/src/infrastructure/database/database').closeDb();
  require('@/src/infrastructure/localization/locale').switchLanguage('en');
  wipeDevice();
});
