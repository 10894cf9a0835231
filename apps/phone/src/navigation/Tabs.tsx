import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DiaryScreen } from '@/features/diary/screens/DiaryScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { LoadPlannerScreen } from '@/features/load/screens/LoadPlannerScreen';
import { PitchesScreen } from '@/features/pitches/screens/PitchesScreen';
import { SunScreen } from '@/features/sun/screens/SunScreen';
import type { TabRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { TabPage } from './TabPage';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The other tabs need the position, which is only asked for in view. */
const builtAhead = { lazy: false };

export function Tabs() {
  return (
    <Tab.Navigator
      screenLayout={(screen) => <TabPage>{screenLayout(screen)}</TabPage>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Load" component={LoadPlannerScreen} options={builtAhead} />
      <Tab.Screen name="Compass" component={SunScreen} />
      <Tab.Screen name="Pitches" component={PitchesScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} options={builtAhead} />
    </Tab.Navigator>
  );
}
