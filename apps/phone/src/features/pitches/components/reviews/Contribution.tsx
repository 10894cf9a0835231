import type { Tip } from '@caravan/schema';
import Flag from 'lucide-react-native/icons/flag';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { failureOf } from '@/api/http';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import type { ReportSheetProps } from '@/components/report/ReportSheet';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { useUserId } from '@/hooks/useUserId';
import { useAppDispatch } from '@/store';
import { pitchApi } from '@/store/community/pitchApi';
import type { Vote } from '@/store/community/pitchesSlice';
import { showNotice } from '@/store/noticeSlice';
import { space } from '@/theme';

export type ReportRequest = Omit<ReportSheetProps, 'onClose'>;

interface Props {
  kind: Vote['on'];
  item: Tip;
  onReport: (request: ReportRequest) => void;
  /** What was written, under its author and date. */
  children: ReactNode;
}

/** The card of one review or tip. */
export function Contribution({ kind, item, onReport, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { id, pitchId, authorId, helpfulCount, votedHelpful } = item;
  const isOwn = useUserId() === authorId;
  const name = item.authorName ?? t('pitch.formerMember');

  function vote() {
    const cast = { pitchId, on: kind, id, helpful: !votedHelpful };
    dispatch(pitchApi.endpoints.vote.initiate(cast, { track: false }))
      .unwrap()
      .catch((error: unknown) => dispatch(showNotice(failureOf(error).message)));
  }
  const report = () =>
    onReport({
      target: { targetType: 'review', targetId: id },
      author: authorId === null ? undefined : { id: authorId, name },
    });

  return (
    <Card role="article" selected={isOwn} style={!isOwn && styles.withActions}>
      <Row wrap spread style={styles.byline}>
        <AppText variant="strong" style={styles.shrinking}>
          {isOwn ? t(`pitch.yours.${kind}`) : name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {format.date(item.updatedAt)}
        </AppText>
      </Row>
      {children}
      {isOwn ? (
        helpfulCount > 0 && (
          <AppText variant="caption" tone="muted">
            {t('pitch.foundHelpful', { count: helpfulCount })}
          </AppText>
        )
      ) : (
        <Row spread>
          <Button
            compact
            role="checkbox"
            aria-checked={votedHelpful}
            kind={votedHelpful ? 'primary' : 'outline'}
            icon={ThumbsUp}
            label={[t('pitch.helpful'), helpfulCount > 0 && format.number(helpfulCount)]
              .filter(Boolean)
              .join(' · ')}
            onPress={vote}
            style={styles.shrinking}
          />
          <IconButton
            bare
            icon={Flag}
            tone="muted"
            label={t('pitch.reportOrBlock', { name })}
            onPress={report}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  withActions: { paddingBottom: space.md },
  byline: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
});
