// Native settings for GPS recording and its map. The map keys come from the environment at build time.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim();
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim();

const purpose = 'Trefoil uses your location to measure the runs, rides and walks that you record.';

module.exports = {
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: purpose,
        locationAlwaysAndWhenInUsePermission: purpose,
        locationAlwaysPermission: purpose,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  // expo-task-manager schedules persisted jobs, and Android crashes on the first fix without this permission.
  androidPermissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  // Mounting a Google map without a key crashes natively, where no error boundary can catch it.
  extra: { hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) } },
};
