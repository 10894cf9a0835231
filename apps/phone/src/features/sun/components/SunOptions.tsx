import { panelMounts, panelTiltsDeg, USEFUL_SHADE_MM } from '@caravan/rules';
import { doorSides, panelSides } from '@caravan/schema';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { SunChoices } from '../hooks/useSunChoices';
import { utcOffsetLabel } from './utcOffsetLabel';

const ranges = {
  shadeMinute: { min: 0, max: 23 * 60, step: 60 },
  utcOffset: { min: -12 * 60, max: 14 * 60, step: 30 },
};

interface StepperProps {
  name: keyof typeof ranges;
  value: number;
  words: (value: number) => string;
  onChange: (value: number) => void;
}

function TimeStepper({ name, value, words, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { min, max, step } = ranges[name];
  return (
    <Row wrap spread>
      <AppText variant="captionStrong">{t(`sun.${name}.label`)}</AppText>
      <Row>
        <IconButton
          icon={Minus}
          label={t(`sun.${name}.less`)}
          disabled={value - step < min}
          onPress={() => onChange(value - step)}
        />
        <AppText variant="heading" aria-live="polite" style={styles.value}>
          {words(value)}
        </AppText>
        <IconButton
          icon={Plus}
          label={t(`sun.${name}.more`)}
          disabled={value + step > max}
          onPress={() => onChange(value + step)}
        />
      </Row>
    </Row>
  );
}

export function SunOptions({ choices }: { choices: SunChoices }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      {choices.mode === 'shade' ? (
        <>
          <TimeStepper
            name="shadeMinute"
            value={choices.shadeMinute}
            words={format.clock}
            onChange={choices.setShadeMinute}
          />
          <Choice
            label={t('sun.doorSide')}
            options={doorSides.map((value) => ({ value, label: t(`sun.sides.${value}`) }))}
            value={choices.doorSide}
            onChange={choices.setDoorSide}
          />
        </>
      ) : (
        <>
          <Choice
            label={t('sun.panelSide')}
            options={panelSides.map((value) => ({ value, label: t(`sun.sides.${value}`) }))}
            value={choices.panelSide}
            onChange={choices.setPanelSide}
          />
          {choices.panelSide !== 'roof' && (
            <Choice
              label={t('sun.mount')}
              options={panelMounts.map((value) => ({
                value,
                label: `${t(`sun.mounts.${value}`)} ${panelTiltsDeg[value]}°`,
              }))}
              value={choices.mount}
              onChange={choices.setMount}
            />
          )}
        </>
      )}
      <TimeStepper
        name="utcOffset"
        value={choices.utcOffsetMinutes}
        words={utcOffsetLabel}
        onChange={choices.setUtcOffset}
      />
      <AppText variant="caption" tone="muted">
        {choices.mode === 'shade'
          ? t('sun.estimate.shade', { reach: format.quantity(USEFUL_SHADE_MM, 'span') })
          : t('sun.estimate.solar')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  value: { minWidth: 72, textAlign: 'center' },
});
