import type { LoadAssessment, LoadStatus, Outfit, SwayWord } from '@caravan/rules';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space, type Tone } from '@/theme';
import type { Drag } from '../../hooks/useDrag';
import { statusLooks, swayTones } from '../../status';
import type { ShowSheet } from '../sheets/openSheet';
import { StatusText } from '../StatusText';
import { TongueGauge } from './TongueGauge';

interface Props {
  caravan: Outfit;
  load: LoadAssessment;
  sway: SwayWord;
  advisedKg?: number;
  drag: Drag;
  show: ShowSheet;
}

interface ReadingProps {
  testID: string;
  label: string;
  value: string;
  note?: string;
  tone: Tone;
  /** Room for its usual values, so that its neighbours stay where they are. */
  minWidth: number;
}

function Reading({ testID, label, value, note, tone, minWidth }: ReadingProps) {
  return (
    <View testID={testID} style={[styles.reading, { minWidth }]}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant={tone === 'muted' ? 'captionStrong' : 'strong'} tone={tone}>
        {value}
        {note && <AppText variant="note" tone="muted">{` ${note}`}</AppText>}
      </AppText>
    </View>
  );
}

/** Speaks a change of status, not of every kilogram. The live region serves only the browser. */
function useStatusAnnouncement(status: LoadStatus, words: string) {
  const spoken = useRef(status);
  useEffect(() => {
    if (spoken.current === status) return;
    spoken.current = status;
    AccessibilityInfo.announceForAccessibility(words);
  }, [status, words]);
}

const longVerdict = 20;
const leastVerdictWidth = 150;

/** The figures, each in a place of its own, so that no remark pushes the plan down. */
export function LoadPanel({ caravan, load, sway, advisedKg, drag, show }: Props) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { fontScale } = useWindowDimensions();
  const verdict = words.verdict(caravan, load);
  const figures = words.figures(caravan, load);
  const car = words.tightest(load);
  useStatusAnnouncement(verdict.status, words.live(caravan, load));
  const explain = () => show({ kind: 'why' });

  return (
    <Card testID="load-panel" style={styles.panel}>
      <Tappable accessibilityHint={t('load.panel.why')} onPress={explain}>
        <Row wrap spread style={styles.tight}>
          <AppText variant="label" tone="muted">
            {`${words.tongueTerm(caravan)} · `}
            <AppText
              variant="label"
              testID="tongue-share"
              tone={statusLooks[load.shareStatus].tone}
            >
              {figures.share}
            </AppText>
          </AppText>
          <AppText variant="note" tone="muted">
            {figures.limit}
          </AppText>
        </Row>
        <Row wrap aria-live="polite" style={[styles.tight, styles.answer]}>
          <AppText
            variant="narrowHero"
            testID="tongue-load"
            tone={statusLooks[load.tongueStatus].tone}
          >
            {figures.about && (
              <AppText
                variant="caption"
                tone="muted"
                style={styles.about}
              >{`${figures.about} `}</AppText>
            )}
            {figures.tongue}
          </AppText>
          <View style={[styles.verdict, { flexBasis: leastVerdictWidth * fontScale }]}>
            <StatusText
              {...verdict}
              variant={verdict.text.length > longVerdict ? 'captionStrong' : 'strong'}
            />
          </View>
        </Row>
        <TongueGauge
          {...{ load, drag, advisedKg }}
          doubtKg={caravan.doubts.tongueKg}
          isLimitGuessed={caravan.doubts.limit}
        />
      </Tappable>
      <Row wrap style={styles.tight}>
        <Tappable style={styles.half} onPress={explain}>
          <Reading
            testID="total-mass"
            minWidth={108}
            label={t('load.panel.total')}
            value={figures.total}
            note={figures.left}
            tone={statusLooks[load.massStatus].tone}
          />
          <Reading
            testID="side-imbalance"
            minWidth={44}
            label={t('load.panel.side')}
            value={figures.side}
            tone={statusLooks[load.sideStatus].tone}
          />
        </Tappable>
        <Tappable
          testID="outfit-readings"
          style={styles.half}
          onPress={() => show({ kind: 'outfit' })}
        >
          <Reading
            testID="outfit-limit"
            minWidth={80}
            label={car.label}
            value={car.text}
            tone={car.status ? statusLooks[car.status].tone : 'muted'}
          />
          <Reading
            testID="sway"
            minWidth={52}
            label={t('load.panel.sway')}
            value={`${t(`load.sway.${sway}`)}\u00a0›`}
            tone={swayTones[sway]}
          />
        </Tappable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: space.sm,
    paddingBottom: 2,
    paddingHorizontal: space.md,
    gap: 0,
    overflow: 'hidden',
  },
  tight: { rowGap: 0 },
  answer: { marginTop: -2 },
  reading: { flexGrow: 1, justifyContent: 'space-between' },
  about: { letterSpacing: 0 },
  verdict: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  half: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
  },
});
