import { aspects, staySchema, type Aspect } from '@caravan/schema';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Choice } from '@/components/Choice';
import { Labelled } from '@/components/form/Labelled';
import { NumberField } from '@/components/form/NumberField';
import { rangeAt } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { ReviewValues } from '../../hooks/useReviewDraft';
import { Section } from '../detail/Section';
import { OutfitField } from '../editor/OutfitField';
import { StarRow } from './StarPicker';

const MONTHS_OFFERED = 18;
const priceRange = rangeAt(staySchema, 'price.amount');

/** This month and those before it, as YYYY-MM. */
function monthsUpTo(today: string): string[] {
  const [year = 0, month = 0] = today.split('-').map(Number);
  return Array.from({ length: MONTHS_OFFERED }, (_, ago) =>
    new Date(Date.UTC(year, month - 1 - ago)).toISOString().slice(0, 7),
  );
}

interface Props {
  values: ReviewValues;
  onChange: (change: Partial<ReviewValues>) => void;
  /** Those that the price may be in. */
  currencies: readonly string[];
  showsErrors: boolean;
}

/** What a review may add about the stay. Tapping a choice again takes it back. */
export function StayFields({ values, onChange, currencies, showsErrors }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();
  const months = new Set([...monthsUpTo(useToday()), values.month ?? []].flat());
  const toggle = <Field extends 'month' | Aspect>(field: Field, value: ReviewValues[Field]) =>
    onChange({ [field]: values[field] === value ? null : value });
  const errorOf = (value: number | null) =>
    showsErrors && Number.isNaN(value) ? t('common.number.notNumber') : undefined;
  const yours = words.outfitM && t('pitch.yourOutfit', { length: words.length(words.outfitM) });

  return (
    <Section title={t('pitch.stay.title')}>
      <AppText variant="caption" tone="muted">
        {t('pitch.stay.optional')}
      </AppText>
      {aspects.map((aspect) => (
        <Row key={aspect} wrap spread style={styles.aspect}>
          <AppText variant="strong" aria-hidden>
            {t(`pitch.aspects.${aspect}`)}
          </AppText>
          <StarRow
            of={t(`pitch.aspects.${aspect}`)}
            value={values[aspect] ?? 0}
            onChange={(stars) => toggle(aspect, stars)}
          />
        </Row>
      ))}
      <Labelled label={t('pitch.stay.month')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row role="radiogroup" aria-label={t('pitch.stay.month')}>
            {[...months].map((month) => (
              <Chip
                key={month}
                role="radio"
                label={format.date(`${month}-01`, 'monthAndYear')}
                selected={values.month === month}
                onPress={() => toggle('month', month)}
              />
            ))}
          </Row>
        </ScrollView>
      </Labelled>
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
