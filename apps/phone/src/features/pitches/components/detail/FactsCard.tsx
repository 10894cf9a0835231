import { facilities, type Facility } from '@caravan/schema';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { radius, space, tint, usePalette } from '@/theme';
import { facilityIcons } from './facilityIcons';
import { Section } from './Section';

function Offered({ facility }: { facility: Facility }) {
  const words = usePitchWords();
  return (
    <Row style={[styles.offered, { backgroundColor: tint(usePalette().accent) }]}>
      <Icon glyph={facilityIcons[facility]} tone="accent" />
      <AppText variant="strong" style={styles.shrinking}>
        {words.facility(facility)}
      </AppText>
    </Row>
  );
}

function Fact({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <View accessible style={styles.fact}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

function Website({ address }: { address: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ListRow
      role="link"
      icon={ExternalLink}
      tone="accent"
      title={address.replace(/^https?:\/\/(www\.)?|[/?#].*$/g, '')}
      onPress={() =>
        void Linking.openURL(address).catch(() => dispatch(showNotice(t('pitch.facts.linkFailed'))))
      }
    />
  );
}

export function FactsCard({ pitch, onEdit }: { pitch: KnownPitch; onEdit: () => void }) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const { facts, editableFacts = [] } = pitch;

  const facilitiesThatAre = (value: boolean | null) =>
    facilities.filter((name) => facts[name] === value);
  const offered = facilitiesThatAre(true);
  const unknown = [
    ...facilitiesThatAre(null).map(words.facility),
    ...(['price', 'season'] as const).flatMap((name) =>
      facts[name] === null ? t(`pitch.facts.${name}`) : [],
    ),
  ];
  const canFillIn = editableFacts.some((name) => facts[name] === null);

  return (
    <Section title={t('pitch.facts.title')}>
      <Card style={styles.card}>
        {offered.length > 0 && (
          <Row wrap>
            {offered.map((facility) => (
              <Offered key={facility} facility={facility} />
            ))}
          </Row>
        )}
        <Row wrap style={styles.facts}>
          <Fact
            label={t('pitch.facts.maxLengthM')}
            value={facts.maxLengthM === null ? null : words.length(facts.maxLengthM)}
          />
          <Fact label={t('pitch.facts.price')} value={facts.price} />
          <Fact label={t('pitch.facts.season')} value={facts.season} />
          <Fact
            label={t('pitch.facts.absent')}
            value={facilitiesThatAre(false).map(words.facility).join(', ')}
          />
          <Fact label={t('pitch.facts.unknown')} value={unknown.join(', ')} />
        </Row>
        {facts.website !== null && <Website address={facts.website} />}
        {editableFacts.length > 0 && (
          <Button
            compact
            kind="outline"
            icon={ListPlus}
            label={t(canFillIn ? 'pitch.facts.fillIn' : 'pitch.facts.change')}
            onPress={onEdit}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  facts: { alignItems: 'flex-start', gap: space.md },
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  offered: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
  },
  shrinking: { flexShrink: 1 },
});
