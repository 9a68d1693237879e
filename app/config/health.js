// Native settings for reading workouts from Health Connect and HealthKit.
const healthPrivacyLink = require('./healthPrivacyLink');

module.exports = {
  plugins: [
    'react-native-health-connect',
    healthPrivacyLink,
    // The lowest Android version that the Health Connect library builds for.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Trefoil reads the type, time and distance of your workouts so that they earn XP and count toward your challenges.',
        // App Store validation asks for this text whenever HealthKit's writing calls are linked.
        NSHealthUpdateUsageDescription: 'Trefoil never adds to or changes your health data.',
      },
    ],
  ],
  androidPermissions: [
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_DISTANCE',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
  ],
};
