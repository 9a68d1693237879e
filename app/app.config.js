// Expo's settings for the iOS, Android and web builds. docs/phone-apps.md explains those from the environment.
const health = require('./config/health');
const location = require('./config/location');
const { version } = require('./package.json');

const BRAND_COLOR = '#166CB5';
const FONT_WEIGHTS = { Light: 300, Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };

const serverUrl = process.env.SERVER_URL?.trim() || 'http://localhost:4700';
const appId = process.env.APP_ID?.trim() || 'org.example.trefoil';
const buildNumber = process.env.BUILD_NUMBER?.trim() || '1';

if (!/^https?:\/\/[^/\s]+\/?$/.test(serverUrl)) {
  throw new Error(`SERVER_URL must be an address such as https://wellbeing.example.org, not "${serverUrl}".`);
}
// Xcode and Gradle read this file again as they bundle a release, perhaps without the settings that prebuild had.
const isRelease = /export:embed.* --dev false/.test(process.argv.join(' '));
if (isRelease && !serverUrl.startsWith('https://')) {
  throw new Error(`A release needs an https:// SERVER_URL in app/.env.local, not "${serverUrl}".`);
}
if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be a whole number from 1, not "${buildNumber}".`);
}

const fontDefinitions = Object.entries(FONT_WEIGHTS).map(([name, weight]) => ({
  path: `./assets/fonts/Inter-${name}.ttf`,
  weight,
}));

module.exports = {
  name: 'Trefoil',
  slug: 'trefoil',
  scheme: 'trefoil',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, buildNumber },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // Cached journals and unsent items stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [...health.androidPermissions, ...location.androidPermissions],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR }],
    [
      'expo-font',
      {
        ios: { fonts: fontDefinitions.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions }] },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Trefoil uses the camera when you answer a challenge task with a photo.',
        photosPermission: 'Trefoil opens your photos when you choose one to answer a challenge task.',
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    ...health.plugins,
    ...location.plugins,
  ],
  extra: { serverUrl, ...location.extra },
};
