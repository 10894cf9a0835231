import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { TapShield } from './TapShield';
import type { Question } from './confirm';

type OpenQuestion = Question & { resolve: (agreed: boolean) => void };

let show: ((question: OpenQuestion) => void) | undefined;

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => show?.({ ...question, resolve }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const [question, setQuestion] = useState<OpenQuestion>();
  useEffect(() => {
    show = setQuestion;
  }, []);
  if (!question) return null;

  const answer = (agreed: boolean) => {
    setQuestion(undefined);
    question.resolve(agreed);
  };
  return (
    <Modal transparent aria-label={question.title} onRequestClose={() => answer(false)}>
      <View style={[styles.scrim, { backgroundColor: scrim }]}>
        <Card style={styles.dialog}>
          <AppText variant="heading">{question.title}</AppText>
          <AppText tone="muted">{question.message}</AppText>
          <Button kind="outline" label={t('common.cancel')} onPress={() => answer(false)} />
          <Button kind="danger" label={question.action} onPress={() => answer(true)} />
        </Card>
      </View>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: 400, gap: space.md },
});
