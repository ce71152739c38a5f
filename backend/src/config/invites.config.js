const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

/** The files under /.well-known/, by name, with which phones confirm that the native app may open our invite links. */
export const readAppLinks = ({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }) => {
  const appId = APP_ID || 'org.fieldservice.tracking';
  const files = {};
  if (APPLE_TEAM_ID) {
    if (!/^[A-Z0-9]{10}$/.test(APPLE_TEAM_ID)) throw new Error('APPLE_TEAM_ID must be 10 capital letters and digits.');
    const details = [{ appIDs: [`${APPLE_TEAM_ID}.${appId}`], components: [{ '/': '/join/*' }] }];
    files['apple-app-site-association'] = { applinks: { details } };
  }
  if (ANDROID_CERT_SHA256) {
    const fingerprints = ANDROID_CERT_SHA256.toUpperCase().split(/\s*,\s*/);
    if (!fingerprints.every((fingerprint) => FINGERPRINT.test(fingerprint))) {
      throw new Error('ANDROID_CERT_SHA256 must be SHA-256 fingerprints as keytool prints them, with commas between.');
    }
    const target = { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: fingerprints };
    files['assetlinks.json'] = [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
  return files;
};
