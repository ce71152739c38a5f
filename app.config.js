const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { withAndroidManifest, withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const CHARCOAL = '#2e2e2e';
const { APP_ID = 'org.fieldservice.tracking', GOOGLE_MAPS_API_KEY, ALLOW_HTTP } = process.env;
const { EXPO_PUBLIC_SERVER_URL, APPLE_TEAM_ID } = process.env;

// A development build gets this file's values from Metro, whose shell may differ from the one that built it. So the
// generated project is asked, and not the environment: a map mounted without a key crashes the app.
const wasBuiltWithMapsKey = (projectRoot) => {
  const manifest = join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
  return existsSync(manifest) && readFileSync(manifest, 'utf8').includes('com.google.android.geo.API_KEY');
};

// An app that is built for one HTTPS server opens that server's invite links.
const inviteHost = EXPO_PUBLIC_SERVER_URL?.startsWith('https://') && new URL(EXPO_PUBLIC_SERVER_URL).hostname;
const INVITE_FILTER = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: { scheme: 'https', host: inviteHost, pathPrefix: '/join/' },
};

// Android caps AsyncStorage at 6 MB, and 10,000 sites with 50,000 tasks take over 26.
const withRoomForTheCache = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '512' }] };
  });

// Notifications are made on the device, so the app needs no push entitlement. expo-notifications adds one regardless.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

// Up to Android 9, expo-image-picker opens the camera only with this permission. Later versions are not asked for it.
const withCameraOnAndroid9 = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' } },
    ];
    return android;
  });

const UNUSED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

module.exports = ({ projectRoot }) => ({
  name: 'Field Service',
  slug: 'field-service-tracking',
  version,
  scheme: 'fieldservice',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: CHARCOAL,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // A free Apple account cannot sign an app that has this entitlement.
    ...(inviteHost && APPLE_TEAM_ID && { associatedDomains: [`applinks:${inviteHost}`] }),
    infoPlist: { NSLocalNetworkUsageDescription: "Connects to your organisation's server on the local network." },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Below target 37 the local network is open to the app, unless it declares ACCESS_LOCAL_NETWORK.
    permissions: ['CAMERA', 'SCHEDULE_EXACT_ALARM'],
    intentFilters: inviteHost ? [INVITE_FILTER] : [],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  extra: { hasAndroidMapsKey: wasBuiltWithMapsKey(projectRoot) },
  plugins: [
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 200, backgroundColor: CHARCOAL }],
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: ALLOW_HTTP === 'true' }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Takes the photos that you add to a task, a visit, a defect or a site, as proof of the work.',
        photosPermission: 'Lets you choose photos to add to a task, a visit, a defect or a site, as proof of the work.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysAndWhenInUsePermission:
          'Alerts you near a site with your open tasks and, if you turn sharing on, tells your team where you are, even when the app is closed.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationWhenInUsePermission:
          'Shows where you are, alerts you near your sites, records where you log a visit and, if you turn sharing on, tells your team.',
      },
    ],
    // A later plugin's changes are made first.
    withoutRemotePush,
    'expo-notifications',
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    withRoomForTheCache,
    withCameraOnAndroid9,
  ],
});
