import type { ModerationCase, ReportedContent } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Row } from '@/components/Row';
import { Stars } from '@/components/Stars';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, space, usePalette } from '@/theme';
import { useDecision } from '../hooks/useDecision';
import { ReportLine } from './ReportLine';

function Content({ authorName, updatedAt, stars, text, tip, photoKeys }: ReportedContent) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={[styles.content, { backgroundColor: usePalette().background }]}>
      <AppText variant="caption" tone="muted">
        {[authorName, format.date(updatedAt)].filter(Boolean).join(' · ')}
      </AppText>
      {stars !== null && <Stars value={stars} />}
      {text !== '' && <AppText>{text}</AppText>}
      {tip !== null && <AppText>{t('pitch.tipLine', { tip })}</AppText>}
      <PhotoGallery photoKeys={photoKeys} />
    </View>
  );
}

export function CaseCard({ item, onHide }: { item: ModerationCase; onHide: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { busy, failure, decide } = useDecision(item);
  const { hidden, openReports, content, note } = item;
  const { pitchId } = content;

  return (
    <Card testID="case">
      <Row wrap spread>
        <AppText variant="label" tone="muted">
          {t(`moderation.targets.${item.targetType}`)}
        </AppText>
        <Badge
          icon={hidden ? EyeOff : Eye}
          tone={hidden ? 'warning' : 'muted'}
          label={t(hidden ? 'moderation.hidden' : 'moderation.visible')}
        />
      </Row>
      <AppText variant="heading">{content.title}</AppText>
      <Content {...content} />
      {openReports > 0 && (
        <AppText variant="label" tone="muted">
          {t('moderation.openReports', { count: openReports })}
        </AppText>
      )}
      {item.reports.map((report) => (
        <ReportLine key={report.id} {...report} />
      ))}
      {note !== '' && <AppText variant="strong">{t('moderation.note', { note })}</AppText>}
      {failure && <Banner tone="bad" message={failure.message} />}
      <Row wrap>
        <Button
          compact
          kind="outline"
          label={t(hidden ? 'moderation.restore' : 'moderation.keepVisible')}
          busy={busy}
          onPress={() => decide('restore')}
          style={styles.action}
        />
        {(!hidden || openReports > 0) && (
          <Button
            compact
            kind="danger"
            label={t(hidden ? 'moderation.keepHidden' : 'moderation.hide')}
            onPress={onHide}
            style={styles.action}
          />
        )}
      </Row>
      {item.targetType === 'trip' && (
        <Button
          compact
          kind="quiet"
          label={t('diary.shared.open')}
          onPress={() => navigation.navigate('SharedTrip', { tripId: item.targetId })}
        />
      )}
      {pitchId !== null && (
        <Button
          compact
          kind="quiet"
          label={t('moderation.openPitch')}
          onPress={() => navigation.navigate('PitchDetail', { pitchId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.md, borderRadius: radius.chip },
  action: { flexGrow: 1, flexShrink: 1 },
});
