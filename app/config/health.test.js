// The native settings for both health stores, as Expo would write them.
const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { introspect } = require('../testing/expoCli');
const healthPrivacyLink = require('./healthPrivacyLink');

const namesOf = (elements = []) => elements.map((element) => element.$['android:name']);
const actionsOf = (activity) => activity['intent-filter'].flatMap((filter) => namesOf(filter.action));

let config;
beforeAll(() => {
  config = introspect();
});

test('Android may read exercise, distance and their history, and nothing else of health', () => {
  const { manifest, gradleProperties } = config._internal.modResults.android;
  const permissions = namesOf(manifest.manifest['uses-permission']).filter((name) =>
    name.includes('.health.'),
  );
  expect(permissions.sort()).toEqual([
    'android.permission.health.READ_DISTANCE',
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
  ]);
  expect(gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
  );
});

test("both of Health Connect's requests for the privacy policy open the privacy page", async () => {
  const [application] = config._internal.modResults.android.manifest.manifest.application;
  const actions = [...application.activity, ...application['activity-alias']].flatMap(actionsOf);
  const requests = actions.filter((action) => action.includes('PERMISSION'));
  expect(requests).toHaveLength(2);

  const template = execFileSync('tar', [
    '-xzOf',
    path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz'),
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
  ]).toString();
  const { mainActivity } = healthPrivacyLink({ scheme: config.scheme }).mods.android;
  const edit = async (contents) =>
    (await mainActivity({ modRequest: {}, modResults: { contents } })).modResults.contents;

  const edited = await edit(template);
  for (const action of requests) expect(edited).toContain(`intent.action == "${action}"`);
  expect(edited).toContain('Uri.parse("trefoil://health/privacy")');
  expect(edited).toMatch(/linkHealthPrivacy\(intent\)\s+super\.onCreate\(/);
  expect(edited).toMatch(/^import android\.content\.Intent$/m);
  // The methods are inside the class, and a second prebuild adds nothing.
  expect(edited).toMatch(/\n {2}override fun onNewIntent[^]*\n {2}}\n}\s*$/);
  expect(await edit(edited)).toBe(edited);
});

test('iOS has HealthKit, says why it reads, and gets no background delivery', () => {
  const { entitlements, infoPlist } = config._internal.modResults.ios;
  expect(entitlements['com.apple.developer.healthkit']).toBe(true);
  expect(entitlements).not.toHaveProperty(['com.apple.developer.healthkit.background-delivery']);
  expect(infoPlist.NSHealthShareUsageDescription).toMatch(/type, time and distance of your workouts/);
});
