// The device, and only the device: what a phone's system would provide. Its
// state outlives a restart of the app, and test/phone.tsx reaches it.
import 'react-native-gesture-handler/jestSetup';

import { WebSocket } from 'ws';

/* eslint-disable @typescript-eslint/no-require-imports -- mock factories load lazily */

const mockDevice = () => globalThis.device;

globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    const { log, sockets } = mockDevice();
    this.log = log;
    sockets.push(this);
    log.linkOpened(this);
    this.on('error', () => undefined);
    this.on('close', () => log.linkClosed(this));
    this.on('message', (data) => log.frameReceived(this, String(data)));
  }
  send(text) {
    super.send(text);
    this.log.frameSent(this, text);
  }
  close(...reason) {
    super.close(...reason);
    this.log.linkClosed(this);
  }
};

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return {
        version: '0.1.0',
        extra: {
          apiUrl: mockDevice().apiUrl(),
          instantDelivery: mockDevice().build !== 'without the service',
        },
      };
    },
  },
}));

jest.mock('expo-secure-store', () => ({
  async getItemAsync(name) {
    if (mockDevice().keychainLocked) {
      throw new Error('User interaction is not allowed');
    }
    return mockDevice().keychain.get(name) ?? null;
  },
  setItemAsync: async (name, value) =>
    void mockDevice().keychain.set(name, value),
  deleteItemAsync: async (name) => void mockDevice().keychain.delete(name),
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (name) => mockDevice().storage.get(name) ?? null,
  setItem: async (name, value) => void mockDevice().storage.set(name, value),
  removeItem: async (name) => void mockDevice().storage.delete(name),
  getAllKeys: async () => [...mockDevice().storage.keys()],
  multiRemove: async (names) =>
    names.forEach((name) => mockDevice().storage.delete(name)),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: (settings) => (mockDevice().netInfoSettings = settings),
  addEventListener(listener) {
    listener(mockDevice().network());
    return mockDevice().listen('network', listener).remove;
  },
}));

// The package's own WebCrypto version, in place of its native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  require('expo-crypto/build/aes/ExpoCryptoAES.web')
);
jest.mock('expo-crypto/build/ExpoCrypto', () =>
  require('expo-crypto/build/ExpoCrypto.web')
);

jest.mock('expo-notifications', () => require('./system/notifications'));

jest.mock('expo-task-manager', () => ({
  defineTask: (_name, run) =>
    (mockDevice().backgroundTask = () => mockDevice().runHeadless(run)),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (_name, options) =>
    void (mockDevice().backgroundOptions = options),
  unregisterTaskAsync: async () =>
    void (mockDevice().backgroundOptions = undefined),
}));

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: () => undefined,
  openAuthSessionAsync: (address) => mockDevice().signInSheet(address),
  openBrowserAsync: async (address) => mockDevice().openedLinks.push(address),
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [
      {
        uri: 'file:///IMG.heic',
        mimeType: 'image/heic',
        width: 4032,
        height: 3024,
      },
    ],
  }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///shrunk.jpg' }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => ({
        resize: () => undefined,
        renderAsync: async () => image,
      }),
    },
  };
});
// React Native reads a form part's file from its URI.
globalThis.FormData = class extends require('form-data') {
  append(field, { name, type }) {
    super.append(
      field,
      require('node:fs').readFileSync(require.resolve('../assets/icon.png')),
      { filename: name, contentType: type }
    );
  }
};

jest.mock('expo-file-system', () => require('./system/fileSystem'));
// iOS answers once the other app has the file, and Android once one is chosen.
jest.mock('expo-sharing', () => ({
  async shareAsync(uri) {
    const read = () => mockDevice().files.get(uri).content;
    const text = read();
    mockDevice().readShared = process.env.EXPO_OS === 'ios' ? () => text : read;
  },
}));

const mockNativeView = (testID) => (props) =>
  require('react').createElement(require('react-native').View, {
    ...props,
    testID,
  });

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockNativeView('map'),
  Marker: mockNativeView('marker'),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: mockNativeView('moment-picker'),
  DateTimePickerAndroid: {
    open: (dialog) => (mockDevice().momentDialog = dialog),
  },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(100),
  };
});
