import type { User } from '@caravan/schema';
import { noSuchPitch } from './refusals';

export type Viewer = Pick<User, 'id' | 'isModerator'>;

interface Owned {
  creatorId: string | null;
  hidden: boolean;
}

export function mayEdit(pitch: Owned, user: Viewer): boolean {
  return pitch.creatorId === user.id || user.isModerator;
}

/** A hidden pitch exists only for those who may edit it. */
export function visibleTo<Found extends Owned>(user: Viewer, pitch: Found | undefined): Found {
  if (!pitch || (pitch.hidden && !mayEdit(pitch, user))) throw noSuchPitch;
  return pitch;
}
