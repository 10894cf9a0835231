import type { Pitch, Suggestion } from '@caravan/schema';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { useFactAnswers } from '../../hooks/useFactAnswers';
import { useFactWords } from '../../hooks/useFactWords';

/** A change that waits for a second person, who can be the reader. */
export function SuggestionCard({ pitch, suggestion }: { pitch: Pitch; suggestion: Suggestion }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { label, value } = useFactWords();
  const { send, busy, failure } = useFactAnswers(pitch.id);
  const { fact, change, open, suggestedAt, isOwn } = suggestion;
  const answers = [
    ['agree', change],
    ['disagree', { [fact]: pitch.facts[fact] }],
  ] as const;

  return (
    <Card role="article">
      <AppText variant="caption" tone="muted">
        {t(`pitch.suggestion.${isOwn ? 'own' : 'other'}`, { date: format.date(suggestedAt) })}
      </AppText>
      <AppText variant="strong">
        {t('pitch.suggestion.change', {
          fact: label(fact),
          from: value(fact, pitch),
          to: value(fact, { facts: change, open }),
        })}
      </AppText>
      {failure && <Banner tone="bad" message={failure.message} />}
      {!isOwn && (
        <Row wrap>
          {answers.map(([answer, facts]) => (
            <Button
              key={answer}
              compact
              kind="outline"
              label={t(`pitch.suggestion.${answer}`)}
              disabled={busy}
              onPress={() => void send(facts)}
              style={styles.answer}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export const keyOfSuggestion = ({ fact, suggestedAt }: Suggestion) => fact + suggestedAt;

const styles = StyleSheet.create({ answer: { flexGrow: 1, flexShrink: 1 } });
