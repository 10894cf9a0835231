import type { LoadStatus } from '@caravan/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Each status has a shape as well as a colour. */
export const statusLooks = {
  green: { tone: 'good', fill: 'goodFill', icon: CircleCheck },
  amber: { tone: 'warning', fill: 'warningFill', icon: TriangleAlert },
  red: { tone: 'bad', fill: 'badFill', icon: OctagonAlert },
} as const satisfies Record<LoadStatus, object>;

export const swayTones = { good: 'good', fair: 'warning', poor: 'warning' } as const;
