import { checkTowing, isLimitAssumed, sideLimitKg, tongueShares } from '@caravan/rules';
import type { LoadAssessment, LoadStatus } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { Drag } from '../hooks/useDrag';
import { useLoadWords, type Remark } from '../hooks/useLoadWords';
import { statusLooks } from '../status';
import { StatusText } from './StatusText';
import { TongueGauge } from './TongueGauge';

interface Props {
  caravan: Caravan;
  load: LoadAssessment;
  drag: Drag;
  proposedKg?: number;
  onWhy: () => void;
}

const Reading = memo(function Reading(
  props: { testID: string; label: string; value: string } & Remark,
) {
  const { status, text, ...figure } = props;
  return (
    <View accessible style={styles.shrinking}>
      <Figure {...figure} tone={statusLooks[status].tone} />
      <StatusText status={status} text={text} variant="caption" />
    </View>
  );
});

/** Speaks a change of status, not of every kilogram. The live region serves only the browser. */
function useStatusAnnouncement(status: LoadStatus, words: string) {
  const spoken = useRef(status);
  useEffect(() => {
    if (spoken.current === status) return;
    spoken.current = status;
    AccessibilityInfo.announceForAccessibility(words);
  }, [status, words]);
}

/** For when a guessed limit is what keeps the load out of the green. */
function EnterLimit({ caravanId }: { caravanId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind="quiet"
      label={t('load.notes.enterLimit')}
      onPress={() => navigation.navigate('CaravanEditor', { caravanId })}
    />
  );
}

export const LoadPanel = memo(function LoadPanel({
  caravan,
  load,
  drag,
  proposedKg,
  onWhy,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useLoadWords();
  const verdict = words.verdict(caravan, load);
  const { band, payloadLeftKg } = load;
  useStatusAnnouncement(verdict.status, words.live(caravan, load));

  const remarks = checkTowing(caravan, load.totalKg)
    .filter(({ status }) => status !== 'green')
    .map(words.towing);
  if (load.finding === 'belowLegal') {
    const mass = words.mass(band.legalMinimumKg ?? 0);
    remarks.push({ status: 'amber', text: t('load.notes.belowLegal', { mass }) });
  }
  if (!band.hasGreen) {
    const mass = words.mass(band.limitKg);
    remarks.push({ status: 'amber', text: t('load.notes.noGreen', { mass }) });
  }
  const heavySide = load.sideKg > 0 ? 'leftHeavy' : 'rightHeavy';

  return (
    <Card testID="load-panel" style={styles.panel}>
      <Tappable onPress={onWhy}>
        <Row spread>
          <AppText variant="label" tone="muted" style={styles.shrinking}>
            {words.tongueLabel(caravan)}
          </AppText>
          <AppText variant="captionStrong" tone="accent">
            {t('load.panel.why')}
          </AppText>
        </Row>
        <Row wrap spread aria-live="polite" style={styles.answer}>
          <AppText variant="hero" testID="tongue-load" tone={statusLooks[load.tongueStatus].tone}>
            {words.tongue(load)}
          </AppText>
          <View style={styles.verdict}>
            <StatusText variant="strong" status={verdict.status} text={verdict.text} />
            <AppText variant="caption" tone="muted">
              {verdict.limit}
            </AppText>
          </View>
        </Row>
      </Tappable>
      <TongueGauge load={load} drag={drag} proposedKg={proposedKg} />
      <Row wrap spread>
        <Reading
          testID="total-mass"
          label={t('load.panel.total')}
          value={words.total(caravan, load)}
          status={load.massStatus}
          text={
            load.massStatus === 'red'
              ? t('load.panel.payloadOver', { mass: words.gap(-payloadLeftKg) })
              : t('load.panel.payloadLeft', { mass: words.near(payloadLeftKg, 0) })
          }
        />
        <Reading
          testID="tongue-share"
          label={t('load.panel.share')}
          value={words.share(load)}
          status={load.shareStatus}
          text={t(`load.panel.${load.shareStatus === 'green' ? 'shareMet' : 'shareLow'}`, {
            percent: format.number(100 * tongueShares[caravan.region].least),
          })}
        />
        <Reading
          testID="side-imbalance"
          label={t('load.panel.side')}
          value={words.near(load.imbalanceKg, sideLimitKg)}
          status={load.sideStatus}
          text={t(`load.panel.${load.sideStatus === 'green' ? 'even' : heavySide}`)}
        />
      </Row>
      {remarks.map((remark) => (
        <StatusText key={remark.text} {...remark} />
      ))}
      {isLimitAssumed(caravan) && (!band.hasGreen || load.tongueKg > band.limitKg) && (
        <EnterLimit caravanId={caravan.id} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  panel: { paddingVertical: space.md - 2, gap: 2 },
  answer: { gap: 0 },
  verdict: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  shrinking: { flexShrink: 1 },
});
