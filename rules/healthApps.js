// Readable names for the apps that write workouts to a phone's health store.

// Android package names and iOS bundle identifiers, each of which also covers its dotted extensions.
const APPS = {
  'Apple Health': ['com.apple.health'],
  'Google Fit': ['com.google.android.apps.fitness'],
  'Health Connect': ['com.google.android.apps.healthdata'],
  'Samsung Health': ['com.sec.android.app.shealth'],
  'Garmin Connect': ['com.garmin.android.apps.connectmobile', 'com.garmin.connect'],
  Fitbit: ['com.fitbit'],
  Strava: ['com.strava'],
  'Polar Flow': ['fi.polar'],
  Suunto: ['com.stt.android.suunto'],
  COROS: ['com.yf.smart.coros'],
  Wahoo: ['com.wahoofitness'],
  Oura: ['com.ouraring'],
  WHOOP: ['com.whoop'],
  Withings: ['com.withings'],
  Zepp: ['com.huami'],
  'Mi Fitness': ['com.xiaomi.wearable'],
  'Nike Run Club': ['com.nike.plusgps', 'com.nike.nikeplus-gps'],
  'adidas Running': ['com.runtastic'],
  Runkeeper: ['com.fitnesskeeper.runkeeper'],
  Peloton: ['com.onepeloton'],
  Zwift: ['com.zwift'],
  komoot: ['de.komoot'],
};

const PACKAGE_NAME = /^[a-z]+(\.[\w-]+)+$/;
const FILLER_WORDS = new Set(['android', 'app', 'apps', 'mobile', 'phone', 'prod', 'release']);

export function knownAppName(origin) {
  const dotted = `${origin.toLowerCase()}.`;
  return Object.keys(APPS).find((name) => APPS[name].some((id) => dotted.startsWith(`${id}.`)));
}

function nameFromPackage(packageName) {
  const words = new Set(
    packageName
      .toLowerCase()
      .split(/[._-]+/)
      .slice(1),
  );
  return [...words]
    .filter((word) => word && !FILLER_WORDS.has(word))
    .map((word) => word[0].toUpperCase() + word.slice(1))
    .join(' ');
}

// An origin is a package name, or already a name where the store gives one.
export function appName(origin) {
  const name =
    origin && (knownAppName(origin) ?? (PACKAGE_NAME.test(origin) ? nameFromPackage(origin) : origin));
  return name || 'another app';
}
