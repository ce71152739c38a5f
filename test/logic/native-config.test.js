import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  const storage = asked.find(({ $ }) => $['android:name'].endsWith('STORAGE'));
  expect(storage.$['android:maxSdkVersion']).toBe('28');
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
    NSCameraUsageDescription: expect.stringMatching(/^Takes the photos.*proof of the work/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/choose photos.*proof of the work/),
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

test('iOS has the scene life cycle, without which Xcode 27 builds an app that crashes at launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
});

const configWith = (variables, projectRoot = '.') => {
  const script = `JSON.stringify(require('./app.config.js')({ projectRoot: process.argv[1] }))`;
  return JSON.parse(execFileSync(process.execPath, ['-p', script, projectRoot], { env: variables }));
};

test('whether Android shows its map follows what was built, whatever the shell says', () => {
  const project = mkdtempSync(join(tmpdir(), 'field-service-'));
  const folder = join(project, 'android/app/src/main');
  const showsMap = (variables) => configWith(variables, project).extra.hasAndroidMapsKey;
  expect(showsMap(env)).toBe(false);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'AndroidManifest.xml'), '<application />');
  expect(showsMap(env)).toBe(false);
  writeFileSync(join(folder, 'AndroidManifest.xml'), '<meta-data android:name="com.google.android.geo.API_KEY" />');
  expect(showsMap({})).toBe(true);
  rmSync(project, { recursive: true });
});

test('an app built for an HTTPS server claims its invite links', () => {
  const built = configWith({ EXPO_PUBLIC_SERVER_URL: 'https://field.example.org', APPLE_TEAM_ID: 'ABCDE12345' });
  expect(built.ios.associatedDomains).toEqual(['applinks:field.example.org']);
  expect(built.android.intentFilters).toMatchObject([{ data: { host: 'field.example.org', pathPrefix: '/join/' } }]);
  expect(configWith({ EXPO_PUBLIC_SERVER_URL: 'http://localhost:4000' }).android.intentFilters).toEqual([]);
});
