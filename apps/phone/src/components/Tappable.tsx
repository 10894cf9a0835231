import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme';
import { raiseShield } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn'> {
  /** For a button that is meant to be tapped in quick succession, such as a stepper's. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: a button by default, large enough for a thumb, dimmed while pressed. */
export function Tappable({
  role = 'button',
  repeatable,
  style,
  disabled,
  onPress,
  ...props
}: TappableProps) {
  const finger = useRef<{ x: number; y: number }>(undefined);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPressIn={({ nativeEvent: { pageX, pageY } }) => {
        // A key or a screen reader presses at no position.
        finger.current = pageX ? { x: pageX, y: pageY } : undefined;
      }}
      onPress={(event) => {
        const actsOnce = !(repeatable ?? role !== 'button');
        if (finger.current && actsOnce) raiseShield(finger.current);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
