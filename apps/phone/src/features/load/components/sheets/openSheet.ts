import type { ZoneCode } from '@caravan/schema';
import type { Planner } from '../../hooks/usePlanner';

export type OpenSheet =
  /** Without a zone, each item goes to its usual one. */
  | { kind: 'zone'; zone?: ZoneCode }
  | { kind: 'item'; itemId: string; back: OpenSheet }
  | { kind: 'list' | 'why' | 'advice' | 'balance' | 'kits' }
  | { kind: 'plans' | 'newPlan' | 'rename' | 'compare' };

/** Shows a sheet in place of the one that is open; without one, closes it. */
export type ShowSheet = (sheet?: OpenSheet) => void;

export interface SheetProps {
  planner: Planner;
  show: ShowSheet;
}
