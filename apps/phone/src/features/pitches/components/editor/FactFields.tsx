// The inputs for `facts` of the surrounding form.
import { facilities, pitchFactsSchema, type FactName, type PitchFacts } from '@caravan/schema';
import Caravan from 'lucide-react-native/icons/caravan';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { NumberField } from '@/components/form/NumberField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { rangeAt } from '@/components/form/useSchemaForm';
import { Icon, type Glyph } from '@/components/Icon';
import { Row } from '@/components/Row';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { facilityIcons } from '../detail/facilityIcons';

const MM_PER_M = 1000;
const metres = rangeAt(pitchFactsSchema, 'maxLengthM');
const lengthRangeMm = { min: metres.min * MM_PER_M, max: metres.max * MM_PER_M };

const answers = [
  ['yes', true],
  ['no', false],
  ['unknown', null],
] as const;

function useFact<Name extends FactName>(name: Name) {
  const { field, fieldState } = useController({ name: `facts.${name}` });
  const { ref, onChange } = field;
  return {
    ref,
    onChange,
    value: field.value as PitchFacts[Name],
    error: fieldState.error?.message,
  };
}

function YesOrNo({ name, label, icon }: { name: FactName; label: string; icon: Glyph }) {
  const { t } = useTranslation();
  const { value, onChange } = useFact(name);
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

function LongestOutfit() {
  const { t } = useTranslation();
  const { value, onChange, ...field } = useFact('maxLengthM');
  return (
    <NumberField
      label={t('pitch.facts.maxLengthM')}
      hint={t('pitch.facts.maxLengthHint')}
      quantity="span"
      range={lengthRangeMm}
      // Rounded both ways, so that the field recognises the value that it gave.
      value={value === null ? null : Math.round(value * MM_PER_M * 1e6) / 1e6}
      onChange={(mm) => onChange(mm === null ? null : mm / MM_PER_M)}
      {...field}
    />
  );
}

function TextFact({
  name,
  ...props
}: { name: 'price' | 'season' | 'website' } & Partial<TextFieldProps>) {
  const { t } = useTranslation();
  const { value, onChange, ...field } = useFact(name);
  return (
    <TextField
      label={t(`pitch.facts.${name}`)}
      placeholder={t(`pitch.facts.examples.${name}`)}
      value={value ?? ''}
      onChangeText={(text) => onChange(text.trim() === '' ? null : text)}
      {...field}
      {...props}
    />
  );
}

export function FactFields({ names }: { names: readonly FactName[] }) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const has = (name: FactName) => names.includes(name);
  return (
    <>
      {has('caravansAllowed') && (
        <YesOrNo name="caravansAllowed" label={t('pitch.facts.caravansAllowed')} icon={Caravan} />
      )}
      {has('maxLengthM') && <LongestOutfit />}
      {facilities.filter(has).map((name) => (
        <YesOrNo key={name} name={name} label={words.facility(name)} icon={facilityIcons[name]} />
      ))}
      {has('price') && <TextFact name="price" />}
      {has('season') && <TextFact name="season" />}
      {has('website') && (
        <TextFact name="website" inputMode="url" autoCapitalize="none" autoCorrect={false} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, flexShrink: 1 },
  words: { flexShrink: 1 },
  answers: { gap: space.xs, marginLeft: 'auto' },
});
