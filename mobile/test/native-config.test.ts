import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { CHECKOUT } from '../../testing/checkout.ts';

let manifest: any;
let infoPlist: any;

beforeAll(() => {
  const printed = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(CHECKOUT, 'mobile'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = JSON.parse(printed.toString())._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

test('Android may track in a foreground service, asks for no background location, and backs nothing up', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  const needed = [
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
  ];
  expect(permissions).toEqual(expect.arrayContaining(needed));
  expect(permissions.filter((name) => /BACKGROUND_LOCATION|EXTERNAL_STORAGE|ALERT_WINDOW/.test(name))).toEqual([]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS may track and upload in the background, and says why it wants the position', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'processing']));
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/dispatcher/);
  expect(Object.keys(infoPlist).filter((key) => /LocationAlways|Motion/.test(key))).toEqual([]);
});
