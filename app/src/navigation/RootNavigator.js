// One stack: sign-in, or the tabs with every other screen above them.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import useReducedMotion from '../hooks/useReducedMotion';
import AuthScreen from '../screens/auth/AuthScreen';
import { useSession } from '../stores/session';
import { colors } from '../theme';
import linking from './linking';
import { navigationRef } from './navigationRef';
import OnDemandScreen from './OnDemandScreen';
import RoleGate from './RoleGate';
import routes from './routes';
import { withinBoundary } from './ScreenBoundary';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

const documentTitle = {
  formatter: (_options, route) =>
    route ? `${route.name.replace(/\B([A-Z])/g, ' $1')} · Trefoil` : 'Trefoil',
};

function draw({ component: Component, load, roles, presentation }, props) {
  const screen = load ? (
    <OnDemandScreen load={load} variant={presentation} {...props} />
  ) : (
    <Component {...props} />
  );
  return roles ? <RoleGate roles={roles}>{screen}</RoleGate> : screen;
}

export default function RootNavigator() {
  const userId = useSession((session) => session.userId);
  const reduced = useReducedMotion();

  function animationOf({ presentation }) {
    if (reduced) return 'fade';
    return presentation === 'flow' ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} documentTitle={documentTitle}>
      <Stack.Navigator
        // A link followed while signed out opens once the person has signed in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenLayout={withinBoundary}
        screenOptions={{ headerShown: false, animation: 'fade' }}
      >
        {userId ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="SignIn" component={AuthScreen} />
        )}
        <Stack.Group navigationKey={userId ?? 'nobody'}>
          {routes
            .filter((route) => userId || route.public)
            .map((route) => (
              <Stack.Screen key={route.name} name={route.name} options={{ animation: animationOf(route) }}>
                {(props) => draw(route, props)}
              </Stack.Screen>
            ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
