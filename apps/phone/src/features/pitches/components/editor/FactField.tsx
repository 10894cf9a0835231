import { pitchFactsSchema, reservations, type FactName, type Pitch } from '@caravan/schema';
import Caravan from 'lucide-react-native/icons/caravan';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Choice } from '@/components/Choice';
import { NumberField } from '@/components/form/NumberField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { rangeAt } from '@/components/form/useSchemaForm';
import { Icon, type Glyph } from '@/components/Icon';
import { Row } from '@/components/Row';
import { starValues } from '@/components/Stars';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { isFacility, useFactWords } from '../../hooks/useFactWords';
import { facilityIcons } from '../detail/facilityIcons';
import { OutfitField } from './OutfitField';
import { SeasonField } from './SeasonField';

const answers = [
  ['yes', true],
  ['no', false],
  ['unknown', null],
] as const;

const keypads: Partial<Record<FactName, Partial<TextFieldProps>>> = {
  phone: { inputMode: 'tel' },
  website: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
};

interface YesOrNoProps {
  label: string;
  icon: Glyph;
  value: unknown;
  onChange: (value: boolean | null) => void;
}

function YesOrNo({ label, icon, value, onChange }: YesOrNoProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Row aria-hidden style={styles.question}>
        <Icon glyph={icon} tone="accent" />
        <AppText variant="strong" style={styles.words}>
          {label}
        </AppText>
      </Row>
      <Row role="radiogroup" aria-label={label} style={styles.answers}>
        {answers.map(([answer, meaning]) => (
          <Chip
            key={answer}
            role="radio"
            label={meaning === null ? '?' : t(`pitch.facts.${answer}`)}
            aria-label={t(`pitch.facts.${answer}`)}
            selected={value === meaning}
            onPress={() => onChange(meaning)}
          />
        ))}
      </Row>
    </Row>
  );
}

/** The input for one of the `facts` of the surrounding form. `open` is the pitch's present season. */
export function FactField({ fact, open }: { fact: FactName; open?: Pitch['open'] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: `facts.${fact}` });
  const { ref, onChange } = field;
  const value: unknown = field.value;
  const input = { label: useFactWords().label(fact), error: fieldState.error?.message, onChange };
  const unknown = { value: null, label: t('pitch.facts.unknown') };

  if (isFacility(fact)) return <YesOrNo {...input} icon={facilityIcons[fact]} value={value} />;
  switch (fact) {
    case 'caravansAllowed':
      return <YesOrNo {...input} icon={Caravan} value={value} />;
    case 'season':
      return (
        <SeasonField
          initial={{ isKnown: value !== null, span: open?.[0] }}
          hasError={input.error !== undefined}
          onChange={onChange}
        />
      );
    case 'stars': {
      const options = starValues.map((stars) => ({ value: stars, label: `${stars}\u00a0★` }));
      return <Choice {...input} options={[...options, unknown]} value={value} />;
    }
    case 'reservation': {
      const options = reservations.map((one) => ({
        value: one,
        label: t(`pitch.facts.reservations.${one}`),
      }));
      return <Choice {...input} options={[...options, unknown]} value={value} />;
    }
    case 'maxLengthM':
      return (
        <OutfitField
          {...input}
          ref={ref}
          hint={t('pitch.facts.maxLengthHint')}
          value={value as number | null}
        />
      );
    case 'capacity':
    case 'maxStayNights':
    case 'amperes':
      return (
        <NumberField
          {...input}
          ref={ref}
          symbol={t(`pitch.facts.units.${fact}`)}
          range={rangeAt(pitchFactsSchema, fact)}
          value={value as number | null}
        />
      );
    default:
      return (
        <TextField
          ref={ref}
          label={input.label}
          error={input.error}
          placeholder={t(`pitch.facts.examples.${fact}`)}
          value={(value as string | null) ?? ''}
          onChangeText={(text) => onChange(text.trim() === '' ? null : text)}
          {...keypads[fact]}
        />
      );
  }
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, flexShrink: 1 },
  words: { flexShrink: 1 },
  answers: { gap: space.xs, marginLeft: 'auto' },
});
