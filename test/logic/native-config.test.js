import { execFileSync } from 'node:child_process';

const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_API_KEY: 'maps-key' };
const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
const { android, ios } = JSON.parse(execFileSync(process.execPath, command, { env }))._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('the Android manifest asks only for what the app uses', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_LOCAL_NETWORK',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android has room for the cache, keeps it out of backups, needs HTTPS and gets the Maps key', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
  expect(application.$).toMatchObject({ 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'false' });
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('Info.plist gives a true purpose for each permission, and there is no other', () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(purposes)).toEqual({
    NSLocalNetworkUsageDescription: expect.stringMatching(/server/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/alerts you.*log a visit.*sharing on, tells your team/),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(
      /Alerts you.*sharing on, tells your team.*closed/,
    ),
  });
  // expo-task-manager adds `fetch` for itself.
  expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'location']);
  expect(ios.entitlements).toEqual({});
});
