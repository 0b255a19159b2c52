import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const printed = execFileSync(
  'node_modules/.bin/expo',
  ['config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
  },
);
const { ios, android } = JSON.parse(printed)._internal.modResults;

test('Android asks only for the permissions that we use, and backs nothing up', () => {
  const { manifest } = android.manifest;
  const asked = manifest['uses-permission']
    .filter(({ $ }: any) => $['tools:node'] !== 'remove')
    .map(({ $ }: any) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS gives our own reason for each permission, records when locked, and shares no files', () => {
  const ours = expect.stringMatching(/^Tillthen /);
  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: ours,
    NSMicrophoneUsageDescription: ours,
    NSContactsUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    UIBackgroundModes: ['audio'],
    UIFileSharingEnabled: false,
  });
});

test('every picture that the config names exists', () => {
  const pictures = printed.match(/\.\/assets\/[\w-]+\.png/g) ?? [];
  expect(pictures).toContain('./assets/icon.png');
  expect(pictures.filter((picture) => !existsSync(picture))).toEqual([]);
});
