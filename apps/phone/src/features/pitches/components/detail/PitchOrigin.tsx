import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { useUserId } from '@/hooks/useUserId';
import type { ReportRequest } from '../reviews/Contribution';

interface Props {
  pitch: KnownPitch;
  onReport: (request: ReportRequest) => void;
}

/** Where the entry came from, and how to have it put right. */
export function PitchOrigin({ pitch, onReport }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isOwn = useUserId() === pitch.creatorId;
  const lines = [
    pitch.creatorName && t('pitch.addedBy', { name: pitch.creatorName }),
    pitch.updatedAt && t('pitch.updated', { date: format.date(pitch.updatedAt) }),
    pitch.source === 'osm' && t('pitches.osmCredit'),
  ];
  return (
    <>
      <AppText variant="caption" tone="muted">
        {lines.filter(Boolean).join(' · ')}
      </AppText>
      <Row wrap>
        {pitch.canEdit && (
          <Button
            compact
            kind="outline"
            icon={Pencil}
            label={t('pitch.editor.editTitle')}
            onPress={() => navigation.navigate('AddPitch', { pitchId: pitch.id })}
            style={styles.action}
          />
        )}
        {!isOwn && (
          <Button
            compact
            kind="outline"
            icon={Flag}
            label={t('moderation.report.title.pitch')}
            onPress={() => onReport({ target: { targetType: 'pitch', targetId: pitch.id } })}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
