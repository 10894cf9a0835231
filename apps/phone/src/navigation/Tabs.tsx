import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { DiaryScreen } from '../features/diary/screens/DiaryScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { LoadPlannerScreen } from '../features/loading/screens/LoadPlannerScreen';
import { PitchesScreen } from '../features/pitches/screens/PitchesScreen';
import { SunScreen } from '../features/sun/screens/SunScreen';
import { useIsWide } from '../hooks/useIsWide';
import { fonts, usePalette } from '../theme';
import type { TabRoutes } from './routes';
import { screenLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabRoutes>();

const icons = { Home: House, Load: Weight, Compass, Pitches: MapPin, Diary: BookOpen };

export function Tabs() {
  const { t } = useTranslation();
  const { accent, muted } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon glyph={icons[route.name]} tone={focused ? 'accent' : 'muted'} size={22} />
        ),
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: muted,
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: (isWide ? 48 : 58) + bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Load" component={LoadPlannerScreen} />
      <Tab.Screen name="Compass" component={SunScreen} />
      <Tab.Screen name="Pitches" component={PitchesScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
    </Tab.Navigator>
  );
}
