// What to tell the person when sync is stuck, and the button that gets it moving.

const HEALTH_APP_ACCESS = 'In the Health app, tap your picture, then Apps, then Trefoil, and allow Workouts.';

const STORES = {
  'health-connect': (source) => {
    const action = { title: 'Open Health Connect', onPress: source.openSettings };
    return {
      'needs-install': {
        title: 'Health Connect is missing or out of date',
        message: 'Install or update it from Google Play, then turn sync on.',
        action: { title: 'Open Google Play', onPress: source.install },
      },
      unavailable: {
        title: "Health Connect isn't available here",
        message:
          "It needs Android 9 or later and doesn't work in a work profile. Install Trefoil in your personal profile, or log workouts yourself.",
      },
      refused: {
        title: 'Sync is off on this phone',
        message:
          "Trefoil isn't allowed to read your exercise. Allow it in Health Connect, then turn sync on.",
        action,
      },
      empty: {
        title: 'No workouts found',
        message: 'Check that your watch or fitness app is allowed to write exercise to Health Connect.',
        action,
      },
    };
  },
  'apple-health': (source) => ({
    unavailable: {
      title: "Apple Health isn't available on this device",
      message: 'Sync from your iPhone, or log workouts yourself.',
    },
    refused: {
      title: 'Sync is off on this phone',
      message: 'Turn it on to allow access to your workouts again.',
    },
    empty: {
      title: 'No workouts found',
      message: `If you have some, Trefoil may not have access. ${HEALTH_APP_ACCESS}`,
      action: { title: 'Open Health', onPress: source.openSettings },
    },
  }),
};

const anyStore = ({ name }) => ({
  locked: {
    title: 'Your phone was locked',
    message: `${name} can be read only while it is unlocked. Sync again now.`,
  },
  busy: { title: `${name} is busy`, message: 'Nothing is lost. Sync again in 15 minutes to finish.' },
  failed: { title: `Couldn't read ${name}`, message: 'Nothing is lost. Try again in a moment.' },
  unsent: {
    title: "Some workouts didn't reach the server",
    message: 'Nothing is lost. Sync again to send them.',
  },
  'off-elsewhere': {
    title: 'Sync was turned off on another device',
    message: 'Turn it on again to keep importing from this one.',
  },
});

// `problem` is the sync store's, or `empty` after a read that found nothing.
export const adviceFor = (source, problem) =>
  ({ ...anyStore(source), ...STORES[source.id]?.(source) })[problem];
