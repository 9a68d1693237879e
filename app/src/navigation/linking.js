// The address of each screen: under /app/ in a browser, and under trefoil:// on a phone.
import { Platform } from 'react-native';
import routes from './routes';

const screens = {
  SignIn: 'sign-in',
  Tabs: { screens: { Home: '', History: 'history', Challenges: 'challenges', Me: 'me' } },
  ...Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }])),
};

// The first screen lies beneath whatever a link opens, so there is always a way back.
const linkingOver = (initialRouteName) => ({
  prefixes: ['trefoil://'],
  config: { path: Platform.OS === 'web' ? 'app' : undefined, initialRouteName, screens },
});

export const signedInLinking = linkingOver('Tabs');
export const signedOutLinking = linkingOver('SignIn');
