import { trigger } from 'react-native-haptic-feedback';

/** Never the only feedback: the user may have turned it off. */
export function hapticTick(): void {
  trigger('impactLight');
}
