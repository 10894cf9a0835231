import type { Pitch } from '@caravan/schema';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type Glyph } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { useHandOver } from '@/hooks/useHandOver';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, size, space, themed } from '@/theme';

function Beside({ icon, label, onPress }: { icon: Glyph; label: string; onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={useStyles().beside}>
      <Icon glyph={icon} />
      <AppText variant="chip" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Getting there, and asking for a place. */
export function PitchActions({ pitch }: { pitch: Pitch }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate, call, browse } = useHandOver();
  const { phone, website } = pitch.facts;
  return (
    <Row wrap style={styles.row}>
      <Button
        icon={Navigation}
        label={t('pitch.handOver.navigate')}
        onPress={() => navigate(pitch)}
        style={styles.main}
      />
      {(phone ?? website) !== null && (
        <Row style={styles.others}>
          {phone !== null && (
            <Beside icon={Phone} label={t('pitch.handOver.call')} onPress={() => call(phone)} />
          )}
          {website !== null && (
            <Beside
              icon={Globe}
              label={t('pitch.handOver.browse')}
              onPress={() => browse(website)}
            />
          )}
        </Row>
      )}
    </Row>
  );
}

const useStyles = themed(({ outline }) => ({
  row: { alignItems: 'stretch' },
  // The others only widen where large text gives them a line of their own.
  main: { flexGrow: 1000 },
  others: { flexGrow: 1, alignItems: 'stretch' },
  beside: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: outline,
  },
}));
