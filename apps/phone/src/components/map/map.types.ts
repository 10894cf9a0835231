import type { Bounds } from '@caravan/rules';
import type { LinePoint, Position } from '@caravan/schema';
import type { Ref } from 'react';
import type { Glyph } from '../Icon';

export interface MapMarker {
  id: string;
  position: Position;
  /** What a screen reader says. */
  label: string;
  /** A `badge` or a `cluster` shows `text`. A `pin` points at its position. */
  look: 'pin' | 'dot' | 'badge' | 'cluster';
  text?: string;
  /** Stands before a badge's text, or alone. */
  icon?: Glyph;
  selected?: boolean;
}

/** How much of the map lies under other things. Fitting and reported bounds leave it out. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapView {
  bounds: Bounds;
  zoom: number;
  /** False when the app moved the map, or its size changed. */
  byUser: boolean;
}

export interface MapHandle {
  show: (bounds: Bounds) => void;
  /** Keeps the zoom. */
  centreOn: (position: Position) => void;
  zoomBy: (steps: number) => void;
}

/** What the platform's map and the outline map both take. */
export interface MapSurfaceProps {
  ref: Ref<MapHandle>;
  label: string;
  width: number;
  height: number;
  insets: MapInsets;
  start: Bounds;
  markers: readonly MapMarker[];
  route: readonly LinePoint[];
  here: Position | null;
  still: boolean;
  onPress: ((position: Position) => void) | undefined;
  onMarkerPress: ((id: string) => void) | undefined;
  onSettle: (view: MapView) => void;
}

export const zoomRange = { min: 1, max: 16 } as const;

/** Room that a fit leaves at each edge, so that a pin there shows whole. */
export const fitPadding = 42;
