import {
  BREAKFAST,
  DEFAULT_SHADE_MINUTE,
  panelMounts,
  panelTiltsDeg,
  turnsWithCaravan,
} from '@caravan/rules';
import { doorSides, panelSides } from '@caravan/schema';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Choice } from '@/components/Choice';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { SunChoices } from '../hooks/useSunChoices';
import { useSunWords } from '../hooks/useSunWords';

const STEP_MINUTES = 30;
const LATEST_MINUTE = 23 * 60 + 30;
const usualHours = [
  { fromMinute: DEFAULT_SHADE_MINUTE, toMinute: DEFAULT_SHADE_MINUTE },
  { fromMinute: 11 * 60, toMinute: 15 * 60 },
  { fromMinute: 13 * 60, toMinute: 18 * 60 },
  { fromMinute: 17 * 60, toMinute: 20 * 60 },
];

interface StepperProps {
  name: 'from' | 'until';
  minute: number;
  onChange: (minute: number) => void;
}

function TimeStepper({ name, minute, onChange }: StepperProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap spread>
      <AppText variant="strong">{t(`sun.${name}.label`)}</AppText>
      <Row>
        <IconButton
          repeatable
          icon={Minus}
          label={t(`sun.${name}.earlier`)}
          disabled={minute < STEP_MINUTES}
          onPress={() => onChange(minute - STEP_MINUTES)}
        />
        <AppText variant="heading" aria-live="polite" style={styles.time}>
          {format.clock(minute)}
        </AppText>
        <IconButton
          repeatable
          icon={Plus}
          label={t(`sun.${name}.later`)}
          disabled={minute >= LATEST_MINUTE}
          onPress={() => onChange(minute + STEP_MINUTES)}
        />
      </Row>
    </Row>
  );
}

function ShadeWishes({ choices }: { choices: SunChoices }) {
  const { t } = useTranslation();
  const words = useSunWords();
  const { fromMinute, toMinute, setHours } = choices;
  return (
    <>
      <Choice
        label={t('sun.wanted')}
        options={usualHours.map((value) => ({ value, label: words.hours(value) }))}
        value={usualHours.find((one) => one.fromMinute === fromMinute && one.toMinute === toMinute)}
        onChange={(hours) => hours && setHours(hours.fromMinute, hours.toMinute)}
      />
      <TimeStepper
        name="from"
        minute={fromMinute}
        onChange={(minute) => setHours(minute, Math.max(minute, toMinute))}
      />
      <TimeStepper
        name="until"
        minute={toMinute}
        onChange={(minute) => setHours(Math.min(minute, fromMinute), minute)}
      />
      <CheckRow
        title={t('sun.breakfast', { hours: words.hours(BREAKFAST) })}
        checked={choices.sunAtBreakfast}
        onChange={choices.setSunAtBreakfast}
      />
      <Choice
        label={t('sun.doorSide')}
        options={doorSides.map((value) => ({ value, label: t(`sun.sides.${value}`) }))}
        value={choices.doorSide}
        onChange={(doorSide) => choices.setSides({ doorSide })}
      />
    </>
  );
}

function PanelWishes({ choices }: { choices: SunChoices }) {
  const { t } = useTranslation();
  return (
    <>
      <Choice
        label={t('sun.panelSide')}
        options={panelSides.map((value) => ({ value, label: t(`sun.sides.${value}`) }))}
        value={choices.panelSide}
        onChange={(panelSide) => choices.setSides({ panelSide })}
      />
      {turnsWithCaravan(choices.panelSide) && (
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
  );
}

export function WishSheet({ choices, onClose }: { choices: SunChoices; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`sun.wishes.${choices.mode}`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {choices.mode === 'shade' ? (
        <ShadeWishes choices={choices} />
      ) : (
        <PanelWishes choices={choices} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 84, textAlign: 'center' } });
