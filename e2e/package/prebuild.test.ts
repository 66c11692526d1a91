// The native projects that Expo generates, which takes no SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

function prebuild(settings) {
  // Inside the checkout, so that the copy finds its packages.
  mkdirSync('.cache', { recursive: true });
  const cwd = mkdtempSync('.cache/prebuild-');
  onTestFinished(() => rmSync(cwd, { recursive: true, force: true }));
  cpSync('mobile', cwd, {
    recursive: true,
    filter: (path) => !['ios', 'android'].includes(basename(path)),
  });
  const npx = (...args) =>
    execFileSync('npx', args, {
      cwd,
      stdio: 'pipe',
      env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1' },
    });
  npx('expo', 'prebuild', '--no-install');
  const read = (path) => readFileSync(join(cwd, path), 'utf8');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  return {
    read,
    manifest,
    permissions: [
      ...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g),
    ].flatMap(([tag, name]) => (tag.includes('"remove"') ? [] : name)),
    linked: (platform) =>
      Object.keys(
        JSON.parse(
          npx(
            'expo-modules-autolinking',
            'react-native-config',
            '--json',
            '-p',
            platform
          )
        ).dependencies
      ),
  };
}

test('Android gets a special-use service, and iOS scenes and none of its library', () => {
  const { read, manifest, permissions, linked } = prebuild({});
  expect(manifest).toMatch(
    /<service android:name="app\.notifee\.core\.ForegroundService" android:exported="false" android:foregroundServiceType="specialUse">\s*<property android:name="android\.app\.PROPERTY_SPECIAL_USE_FGS_SUBTYPE"/
  );
  expect(manifest).toContain('android:allowBackup="false"');
  expect(permissions).toEqual(
    expect.arrayContaining([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ])
  );
  expect(permissions).not.toContain('RECORD_AUDIO');
  expect(
    read('android/app/src/main/res/drawable-mdpi/notification_icon.png')
  ).toContain('PNG');
  expect(linked('android')).toContain('react-native-notify-kit');

  const plist = read('ios/AgendaLegislativa/Info.plist');
  expect(plist).toContain('<key>UIApplicationSceneManifest</key>');
  expect(plist).toContain('<string>EXExpoAppSceneDelegate</string>');
  expect(plist).toContain('<key>BGTaskSchedulerPermittedIdentifiers</key>');
  expect(linked('ios')).toContain('react-native-maps');
  expect(linked('ios')).not.toContain('react-native-notify-kit');
});

test('INSTANT_DELIVERY=off leaves the service and its permissions out', () => {
  const { read, manifest, permissions } = prebuild({ INSTANT_DELIVERY: 'off' });
  expect(manifest).not.toMatch(/foreground_?service/i);
  expect(permissions).toContain('SCHEDULE_EXACT_ALARM');
  expect(read('ios/AgendaLegislativa/Info.plist')).toContain(
    'UIApplicationSceneManifest'
  );
});
