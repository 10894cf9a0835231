import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themed, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Controls of their own, beside the row's. */
  actions?: ReactNode;
}

/** Lists hold dozens of these, so an unticked one is three views and no drawing. */
export function CheckRow({ title, detail, tone, checked, onChange, actions }: Props) {
  const styles = useStyles();
  const name = (
    <AppText variant="strong" tone={tone} style={!detail && styles.words}>
      {title}
    </AppText>
  );
  const row = (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, Boolean(actions) && styles.besideActions]}
    >
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Icon glyph={Check} tone="onPrimary" size={18} />}
      </View>
      {detail ? (
        <View style={styles.words}>
          {name}
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        </View>
      ) : (
        name
      )}
    </Tappable>
  );
  if (!actions) return row;
  return (
    <Row wrap>
      {row}
      {actions}
    </Row>
  );
}

const useStyles = themed(({ muted, primary, accent }) => ({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  besideActions: { flex: 1, minWidth: '45%' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: muted,
  },
  ticked: { borderColor: accent, backgroundColor: primary },
  words: { flex: 1, minWidth: 0 },
}));
