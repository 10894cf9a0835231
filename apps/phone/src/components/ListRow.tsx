import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  iconTone?: Tone;
  tone?: Tone;
  /** Shown at the end, as part of the row. */
  aside?: ReactNode;
  /** Controls of their own, beside the row's button. */
  actions?: ReactNode;
}

export function ListRow({ title, detail, icon, iconTone, tone, aside, actions, ...props }: Props) {
  const content = (
    <>
      {icon && <Icon glyph={icon} tone={iconTone ?? tone ?? 'accent'} size={24} />}
      <View style={styles.words}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {aside}
    </>
  );
  const style = [styles.main, Boolean(actions) && styles.besideActions];
  const main = props.onPress ? (
    <Tappable style={style} {...props}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!actions) return main;
  return (
    <Row wrap>
      {main}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A button that large text has made wide moves below the words.
  besideActions: { flex: 1, minWidth: '45%' },
  main: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
