// The address of each screen: under /app/ in a browser, and under trefoil:// on a phone.
import { Platform } from 'react-native';
import routes from './routes';

const screens = {
  SignIn: 'sign-in',
  Tabs: { screens: { Home: '', History: 'history', Challenges: 'challenges', Me: 'me' } },
  ...Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }])),
};

// The tabs lie beneath whatever a link opens, so there is a way back.
export default {
  prefixes: ['trefoil://'],
  config: { path: Platform.OS === 'web' ? 'app' : undefined, initialRouteName: 'Tabs', screens },
};
