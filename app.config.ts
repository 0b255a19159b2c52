import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { APP_SCHEME } from './domain/links';
import { version } from './package.json';
import { dusk, palettes } from './src/lib/tokens';

const APP_ID = process.env.APP_ID || 'app.tillthen';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

const cameraPermission = 'Tillthen uses the camera when you record a video or take a photo.';
const microphonePermission = 'Tillthen uses the microphone when you record your voice or a video.';
const photosPermission = 'Tillthen opens only the photos and videos that you choose.';
const contactsPermission =
  'Tillthen shows your contacts so that you can choose who to add. Only those you choose leave this phone.';

const asset = (name: string): string => `./assets/${name}.png`;
const android = (permission: string): string => `android.permission.${permission}`;

const COLLECTED = [
  'Name',
  'EmailAddress',
  'UserID',
  'Contacts',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
];

/** Apple's reason codes: our own settings, our own and picked files, room to record, and timers. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

export default {
  name: 'Tillthen',
  slug: 'tillthen',
  description: 'Record a memory and choose who gets it, and when.',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon'),
      monochromeImage: asset('adaptive-icon-mono'),
      backgroundColor: dusk.sky[0],
    },
    // A backup would copy the sign-in, the cached archive and unsent recordings off the phone.
    allowBackup: false,
    permissions: [android('CAMERA')],
    // Libraries ask for these by default. The system's pickers need none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'WRITE_CONTACTS',
      'SYSTEM_ALERT_WINDOW',
    ].map(android),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: asset('splash'),
        imageWidth: 200,
        backgroundColor: palettes.light.page,
        dark: { image: asset('splash-dark'), backgroundColor: palettes.dark.page },
      },
    ],
    [
      'expo-audio',
      { microphonePermission, enableBackgroundRecording: true, enableBackgroundPlayback: false },
    ],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-contacts', { contactsPermission }],
    // Recordings wait in the document folder, which the Files app must not show.
    ['expo-file-system', { enableFileSharing: false, supportsOpeningDocumentsInPlace: false }],
    '@react-native-community/datetimepicker',
    // The screens are in English, so a phone set to Arabic or Hebrew must not mirror them.
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
    'expo-web-browser',
  ],
} satisfies ExpoConfig;
