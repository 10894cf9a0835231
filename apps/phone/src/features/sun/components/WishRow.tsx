import { sunModes } from '@caravan/rules';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import type { SunChoices } from '../hooks/useSunChoices';
import { useSunWords } from '../hooks/useSunWords';
import { WishSheet } from './WishSheet';

/** Solar or shade, with the wanted hours. A tap on the chosen one opens its settings too. */
export function WishRow({ choices }: { choices: SunChoices }) {
  const { t } = useTranslation();
  const words = useSunWords();
  const [isOpen, setOpen] = useState(false);
  return (
    <Row>
      <Row role="radiogroup" aria-label={t('sun.mode')} style={styles.modes}>
        {sunModes.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={t(`sun.modes.${mode}`, { hours: words.hours(choices) })}
            selected={mode === choices.mode}
            onPress={() => (mode === choices.mode ? setOpen(true) : choices.setMode(mode))}
            style={styles[mode]}
          />
        ))}
      </Row>
      <IconButton
        icon={SlidersHorizontal}
        label={t(`sun.wishes.${choices.mode}`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <WishSheet choices={choices} onClose={() => setOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  modes: { flex: 1, alignItems: 'stretch' },
  solar: { flexGrow: 1 },
  shade: { flexGrow: 1, flexShrink: 1 },
});
