import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import OnboardingScreen from '../screens/OnboardingScreen';
import PortfoliosScreen from '../screens/PortfoliosScreen';
import { selectDevice } from '../store/deviceSlice';
import { Docked } from './Docked';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** Onboarding stands in for the tabs, so that a share link can open above either. */
export function Home() {
  const onboarded = useSelector((state) => selectDevice(state).onboarded);
  if (!onboarded) return <OnboardingScreen />;
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={(props) => <Docked aboveTabs {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Portfolios" component={PortfoliosScreen} />
      <Tabs.Screen
        name="Settings"
        getComponent={() => require('../screens/SettingsScreen').default}
      />
    </Tabs.Navigator>
  );
}
