import { aspects, staySchema, type Aspect } from '@caravan/schema';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Choice } from '@/components/Choice';
import { NumberField } from '@/components/form/NumberField';
import { rangeAt } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Row';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { ReviewValues } from '../../hooks/useReviewDraft';
import { Section } from '../detail/Section';
import { OutfitField } from '../editor/OutfitField';
import { MonthField } from './MonthField';
import { StarRow } from './StarPicker';

const priceRange = rangeAt(staySchema, 'price.amount');

interface Props {
  values: ReviewValues;
  onChange: (change: Partial<ReviewValues>) => void;
  /** Those that the price may be in. */
  currencies: readonly string[];
  showsErrors: boolean;
}

function AspectField({
  aspect,
  value,
  onChange,
}: Pick<Props, 'onChange'> & { aspect: Aspect; value: number | null }) {
  const { t } = useTranslation();
  const name = t(`pitch.aspects.${aspect}`);
  return (
    <Row wrap spread style={styles.aspect}>
      <AppText variant="strong" aria-hidden>
        {name}
      </AppText>
      <StarRow
        of={name}
        value={value ?? 0}
        onChange={(stars) => onChange({ [aspect]: stars === value ? null : stars })}
      />
    </Row>
  );
}

/** What a review may add about the stay. Tapping a choice again takes it back. */
export function StayFields({ values, onChange, currencies, showsErrors }: Props) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const errorOf = (value: number | null) =>
    showsErrors && Number.isNaN(value) ? t('common.number.notNumber') : undefined;
  const yours = words.outfitM && t('pitch.yourOutfit', { length: words.length(words.outfitM) });

  return (
    <Section title={t('pitch.stay.title')}>
      <AppText variant="caption" tone="muted">
        {t('pitch.stay.optional')}
      </AppText>
      {aspects.map((aspect) => (
        <AspectField key={aspect} aspect={aspect} value={values[aspect]} onChange={onChange} />
      ))}
      <MonthField value={values.month} onChange={(month) => onChange({ month })} />
      <NumberField
        label={t('pitch.stay.price')}
        hint={t('pitch.stay.priceHint')}
        symbol={values.currency}
        range={priceRange}
        error={errorOf(values.amount)}
        value={values.amount}
        onChange={(amount) => onChange({ amount })}
      />
      {currencies.length > 1 && (
        <Choice
          hideLabel
          label={t('pitch.stay.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={values.currency}
          onChange={(currency) => onChange({ currency })}
        />
      )}
      <OutfitField
        label={t('pitch.stay.outfit')}
        hint={yours || t('pitch.facts.maxLengthHint')}
        error={errorOf(values.outfitM)}
        value={values.outfitM}
        onChange={(outfitM) => onChange({ outfitM })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ aspect: { rowGap: 0, columnGap: space.xs } });
