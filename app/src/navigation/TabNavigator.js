// The four tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMe } from '../hooks/useMe';
import MeScreen from '../screens/account/MeScreen';
import ChallengesScreen from '../screens/challenges/ChallengesScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import Background from './Background';
import { withinBoundary } from './ScreenBoundary';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const me = useMe();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={withinBoundary}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Challenges" component={ChallengesScreen} />
        <Tab.Screen name="Me" component={MeScreen} />
      </Tab.Navigator>
      {me && <Background role={me.role} />}
    </>
  );
}
