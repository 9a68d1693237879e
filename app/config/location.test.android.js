// The native settings for GPS and the map, as Expo would write them. No platform is involved, so it runs once.
const { introspect } = require('../testing/expoCli');

function nativeSettings({ androidKey = '', iosKey = '' } = {}) {
  const config = introspect({ GOOGLE_MAPS_ANDROID_KEY: androidKey, GOOGLE_MAPS_IOS_KEY: iosKey });
  const { android, ios } = config._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const mapKey = application[0]['meta-data'].find(({ $ }) => $['android:name'].endsWith('geo.API_KEY'));
  return {
    permissions: permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    infoPlist: ios.infoPlist,
    keys: { android: mapKey?.$['android:value'], ios: ios.infoPlist.GMSApiKey },
    hasMapKey: config.extra.hasMapKey,
  };
}

test('both platforms can record with the screen off, without asking for location at all times', () => {
  const { permissions, infoPlist } = nativeSettings();
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
    ]),
  );
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
  expect(infoPlist.UIBackgroundModes).toContain('location');
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/runs, rides and walks/);
});

test.each([
  [{ androidKey: 'a-key', iosKey: ' ' }, { android: 'a-key' }, { android: true, ios: false }],
  [{ iosKey: 'i-key' }, { ios: 'i-key' }, { android: false, ios: true }],
])('the app is told of a map key only where the build holds one: %j', (given, keys, hasMapKey) => {
  const settings = nativeSettings(given);
  expect(settings.keys).toEqual(keys);
  expect(settings.hasMapKey).toEqual(hasMapKey);
});
