const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const CHARCOAL = '#2e2e2e';
const { APP_ID = 'org.fieldservice.tracking', GOOGLE_MAPS_API_KEY, ALLOW_HTTP } = process.env;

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

const UNUSED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

module.exports = {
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
    infoPlist: { NSLocalNetworkUsageDescription: "Connects to your organisation's server on the local network." },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['ACCESS_LOCAL_NETWORK', 'SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  extra: { hasAndroidMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 200, backgroundColor: CHARCOAL }],
    ['expo-build-properties', { android: { usesCleartextTraffic: ALLOW_HTTP === 'true' } }],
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
  ],
};
