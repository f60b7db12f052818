import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SaveFailureBar from '../components/SaveFailureBar';
import { colors } from '../theme';
import { Docked } from './Docked';
import { Home } from './Home';
import { linking } from './linking';
import { navigationRef } from '../services/platform/navigation';

const Stack = createNativeStackNavigator();

// Each is loaded when it is first opened.
const SCREENS = {
  Portfolio: () => require('../screens/PortfolioDetailScreen'),
  AddItem: () => require('../screens/AddItemScreen'),
  Holding: () => require('../screens/HoldingScreen'),
  Entries: () => require('../screens/EntriesScreen'),
  Import: () => require('../screens/ImportScreen'),
  Player: () => require('../screens/PlayerScreen'),
  Radio: () => require('../screens/RadioScreen'),
  Paywall: () => require('../screens/PaywallScreen'),
  Cohosts: () => require('../screens/CohostsScreen'),
  OwnCohost: () => require('../screens/OwnCohostScreen'),
  Theme: () => require('../screens/ThemeScreen'),
  MyMusic: () => require('../screens/MyMusicScreen'),
  Sync: () => require('../screens/SyncScreen'),
  SharedPortfolio: () => require('../screens/SharedPortfolioScreen'),
};

const RISING = { animation: 'slide_from_bottom' };
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };
// Charts, sliders and the waveform are dragged sideways, which would otherwise swipe the screen away.
const OPTIONS = {
  Portfolio: EDGE_SWIPE_ONLY,
  Holding: EDGE_SWIPE_ONLY,
  OwnCohost: EDGE_SWIPE_ONLY,
  Player: RISING,
  Radio: RISING,
  MyMusic: { gestureEnabled: false },
};

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

export function RootNavigator() {
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <SaveFailureBar />
      <Stack.Navigator
        screenLayout={(props) => <Docked {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Home} />
        {Object.entries(SCREENS).map(([name, load]) => (
          <Stack.Screen
            key={name}
            name={name}
            options={OPTIONS[name]}
            getComponent={() => load().default}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
