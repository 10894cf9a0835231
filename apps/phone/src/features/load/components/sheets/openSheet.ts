import type { Place } from '@caravan/rules';
import type { Planner } from '../../hooks/usePlanner';

export type OpenSheet =
  /** Without a place, each item goes to its usual one. */
  | { kind: 'place'; place?: Place }
  | { kind: 'item'; itemId: string; back?: OpenSheet }
  /** The steps that are begun, or else those of the recommendation of this rank. */
  | { kind: 'steps'; rank?: number }
  | { kind: 'list' | 'why' | 'advice' | 'balance' | 'kits' | 'onBoard' | 'outfit' }
  | { kind: 'plans' | 'newPlan' | 'rename' | 'compare' };

/** Shows a sheet in place of the one that is open; without one, closes it. */
export type ShowSheet = (sheet?: OpenSheet) => void;

export interface SheetProps {
  planner: Planner;
  show: ShowSheet;
}
