import { facilities, factNames, type Facility, type FactName } from '@caravan/schema';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { isFacility, useFactWords } from '../../hooks/useFactWords';
import { facilityIcons } from './facilityIcons';
import { Section } from './Section';
import { keyOfSuggestion, SuggestionCard } from './SuggestionCard';

/** These stand beside the map, or lead the page. */
const shownElsewhere: FactName[] = ['address', 'caravansAllowed'];

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

function LastConfirmed({ pitch: { confirmedAt, facts } }: { pitch: KnownPitch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = factNames.filter((fact) => facts[fact] !== null).length;
  if (!confirmedAt || total === 0) return null;
  const days = Object.values(confirmedAt)
    .sort()
    .reverse()
    .map((at) => format.date(at));
  const [date] = days;
  const shown = days.filter((day) => day === date).length;
  const ofSome = shown === total ? 'all' : 'some';
  return (
    <AppText variant="caption" tone="muted">
      {t(`pitch.facts.confirmed.${date ? ofSome : 'none'}`, { date, shown, total })}
    </AppText>
  );
}

export function FactsCard({ pitch, onEdit }: { pitch: KnownPitch; onEdit: () => void }) {
  const { t } = useTranslation();
  const { label, value } = useFactWords();
  const { facts, suggestions = [] } = pitch;
  const thatAre = (answer: boolean | null): Facility[] =>
    facilities.filter((facility) => facts[facility] === answer);
  const stated = factNames.filter(
    (fact) => facts[fact] !== null && !isFacility(fact) && !shownElsewhere.includes(fact),
  );

  return (
    <Section title={t('pitch.facts.title')}>
      <Card style={styles.card}>
        {thatAre(true).length > 0 && (
          <Row wrap style={styles.facts}>
            {thatAre(true).map((facility) => (
              <Row key={facility} style={styles.fact}>
                <Icon glyph={facilityIcons[facility]} tone="accent" />
                <AppText variant="strong" style={styles.shrinking}>
                  {label(facility)}
                </AppText>
              </Row>
            ))}
          </Row>
        )}
        <Row wrap style={styles.facts}>
          {stated.map((fact) => (
            <Fact key={fact} label={label(fact)} value={value(fact, pitch)} />
          ))}
          {(
            [
              ['absent', false],
              ['unknown', null],
            ] as const
          ).map(
            ([name, answer]) =>
              thatAre(answer).length > 0 && (
                <Fact
                  key={name}
                  label={t(`pitch.facts.${name}`)}
                  value={thatAre(answer).map(label).join(', ')}
                />
              ),
          )}
        </Row>
        <LastConfirmed pitch={pitch} />
        <Button
          compact
          kind="outline"
          icon={ListChecks}
          label={t('pitch.facts.fillIn')}
          onPress={onEdit}
        />
      </Card>
      {suggestions.map((suggestion) => (
        <SuggestionCard key={keyOfSuggestion(suggestion)} pitch={pitch} suggestion={suggestion} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  facts: { alignItems: 'flex-start', rowGap: space.md, columnGap: 0 },
  // Two to a line, unless one needs more than its half.
  fact: { flexShrink: 1, minWidth: '50%', paddingRight: space.sm },
  shrinking: { flexShrink: 1 },
});
