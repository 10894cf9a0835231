import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { CaravanEditorScreen } from '@/features/caravans/screens/CaravanEditorScreen';
import { CarEditorScreen } from '@/features/caravans/screens/CarEditorScreen';
import { CarsScreen } from '@/features/caravans/screens/CarsScreen';
import { FittingsScreen } from '@/features/caravans/screens/FittingsScreen';
import { MeasureLoadScreen } from '@/features/caravans/screens/MeasureLoadScreen';
import { ChecklistsScreen } from '@/features/checklists/screens/ChecklistsScreen';
import { DefaultChecklistsScreen } from '@/features/checklists/screens/DefaultChecklistsScreen';
import { DiaryEntryScreen } from '@/features/diary/screens/DiaryEntryScreen';
import { SharedTripScreen } from '@/features/diary/screens/SharedTripScreen';
import { SharedTripsScreen } from '@/features/diary/screens/SharedTripsScreen';
import { ShareTripScreen } from '@/features/diary/screens/ShareTripScreen';
import { TripScreen } from '@/features/diary/screens/TripScreen';
import { LevelScreen } from '@/features/level/screens/LevelScreen';
import { MaintenanceScreen } from '@/features/maintenance/screens/MaintenanceScreen';
import { BlockedAuthorsScreen } from '@/features/moderation/screens/BlockedAuthorsScreen';
import { ModerationScreen } from '@/features/moderation/screens/ModerationScreen';
import { NoticesScreen } from '@/features/moderation/screens/NoticesScreen';
import { AddPitchScreen } from '@/features/pitches/screens/AddPitchScreen';
import { PitchDetailScreen } from '@/features/pitches/screens/PitchDetailScreen';
import { ReviewEditorScreen } from '@/features/pitches/screens/ReviewEditorScreen';
import { SavedListsScreen } from '@/features/pitches/screens/SavedListsScreen';
import { SuggestionsScreen } from '@/features/pitches/screens/SuggestionsScreen';
import { SatelliteScreen } from '@/features/satellite/screens/SatelliteScreen';
import { CreditsScreen } from '@/features/settings/screens/CreditsScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { SkylineScreen } from '@/features/skyline/screens/SkylineScreen';
import { SunHereScreen } from '@/features/sun/screens/SunHereScreen';
import { useCommunityUpkeep } from '@/hooks/useCommunityUpkeep';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/store';
import { fonts, usePalette, type Palette } from '@/theme';
import type { StackRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

const firstStart = { routes: [{ name: 'Tabs' }, { name: 'CaravanEditor', params: {} }] };

function navigationTheme({ isDark, accent, background, surface, text, border }: Palette): Theme {
  const font = { fontFamily: fonts.semibold, fontWeight: 'normal' } as const;
  return {
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: accent, background, card: surface, text, border },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

/** The signed-in app. */
export function AppNavigator() {
  const palette = usePalette();
  const theme = navigationTheme(palette);
  const hasCaravan = useRecords('caravan').length > 0;
  const hasPulled = useAppSelector((state) => state.sync.hasPulled);
  const reducedMotion = useReducedMotion();
  useCommunityUpkeep();
  return (
    <NavigationContainer
      theme={theme}
      initialState={hasPulled && !hasCaravan ? firstStart : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(reducedMotion && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />

        <Stack.Screen name="CaravanEditor" component={CaravanEditorScreen} />
        <Stack.Screen name="Fittings" component={FittingsScreen} />
        <Stack.Screen name="Cars" component={CarsScreen} />
        <Stack.Screen name="CarEditor" component={CarEditorScreen} />
        <Stack.Screen name="MeasureLoad" component={MeasureLoadScreen} />

        <Stack.Screen name="SunHere" component={SunHereScreen} />
        <Stack.Screen name="Skyline" component={SkylineScreen} />
        <Stack.Screen name="Satellite" component={SatelliteScreen} />

        <Stack.Screen name="Level" component={LevelScreen} />
        <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
        <Stack.Screen name="Checklists" component={ChecklistsScreen} />
        <Stack.Screen name="DefaultChecklists" component={DefaultChecklistsScreen} />

        <Stack.Screen name="PitchDetail" component={PitchDetailScreen} />
        <Stack.Screen name="AddPitch" component={AddPitchScreen} />
        <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
        <Stack.Screen name="SavedLists" component={SavedListsScreen} />
        <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
        <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />

        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
        <Stack.Screen name="ShareTrip" component={ShareTripScreen} />
        <Stack.Screen name="SharedTrips" component={SharedTripsScreen} />
        <Stack.Screen name="SharedTrip" component={SharedTripScreen} />

        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
