import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'br.org.agendalegislativa';
const MAPS_KEY = process.env.ANDROID_MAPS_KEY;
const INSTANT_DELIVERY = process.env.INSTANT_DELIVERY !== 'off';
const CRIMSON = '#D11149';

// Android stops a `dataSync` service after six hours a day.
const FOREGROUND_SERVICE = {
  types: ['specialUse'],
  specialUseSubtype:
    "Holds a connection to the association's own server, so that members learn at once when an event that they are travelling to moves or is cancelled. The app uses no push service.",
};

const config: ExpoConfig = {
  name: 'Agenda Legislativa',
  slug: 'agenda-legislativa',
  version: '0.1.0',
  scheme: 'agendalegislativa',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { CFBundleDevelopmentRegion: 'pt-BR' },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      backgroundColor: CRIMSON,
    },
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { lang: 'pt-BR', favicon: './assets/icon.png', output: 'single' },
  // Set only for the web build, as it would move a phone build's assets too.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: {
    apiUrl: process.env.API_URL ?? 'http://127.0.0.1:3000',
    instantDelivery: INSTANT_DELIVERY,
    hasAndroidMapsKey: Boolean(MAPS_KEY),
  },
  plugins: [
    // An app built with Xcode 27 stops at launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'react-native-notify-kit',
      INSTANT_DELIVERY
        ? { android: { foregroundService: FOREGROUND_SERVICE } }
        : {},
    ],
    'expo-background-task',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: CRIMSON }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', backgroundColor: CRIMSON, imageWidth: 220 },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Usamos a galeria para você escolher uma foto.',
        cameraPermission: 'Usamos a câmera para você tirar uma foto.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
