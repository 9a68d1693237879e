// The four tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMe } from '../hooks/useMe';
import MeScreen from '../screens/account/MeScreen';
import HomeScreen from '../screens/home/HomeScreen';
import Background from './Background';
import OnDemandScreen from './OnDemandScreen';
import TabBar from './TabBar';
import { loadChallenges, loadHistory } from './tabs';
import TabScene from './TabScene';
import useReloadAfterTravel from './useReloadAfterTravel';

const Tab = createBottomTabNavigator();

const HistoryScreen = (props) => <OnDemandScreen load={loadHistory} variant="tab" {...props} />;
const ChallengesScreen = (props) => <OnDemandScreen load={loadChallenges} variant="tab" {...props} />;

export default function TabNavigator() {
  const me = useMe();
  useReloadAfterTravel();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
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
