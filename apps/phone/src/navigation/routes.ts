import type { Position } from '@caravan/schema';
import type { Market } from '@caravan/rules';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  Load: undefined;
  Compass: undefined;
  Pitches: undefined;
  Diary: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  CaravanEditor: { caravanId?: string; chosen?: { templateId: string | null; market: Market } };
  Fittings: { caravanId: string; add?: string };
  Cars: { caravanId: string };
  CarEditor: { caravanId: string; carId?: string; planId?: string };
  MeasureLoad: { caravanId: string; planId?: string };

  /** The dates are YYYY-MM-DD. */
  SunHere: { name: string; position: Position; from?: string; to?: string };
  Skyline: { position: Position };
  Satellite: undefined;

  Level: undefined;
  Maintenance: undefined;
  Checklists: undefined;
  DefaultChecklists: undefined;

  PitchDetail: { pitchId: string };
  AddPitch: { pitchId?: string; lat?: number; lon?: number };
  ReviewEditor: { pitchId: string };
  SavedLists: undefined;
  Suggestions: undefined;
  Moderation: undefined;
  Notices: undefined;
  BlockedAuthors: undefined;

  Trip: { tripId: string };
  DiaryEntry: { tripId: string; entryId?: string };
  ShareTrip: { tripId: string };
  SharedTrips: undefined;
  SharedTrip: { tripId: string };

  Settings: undefined;
  Credits: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
