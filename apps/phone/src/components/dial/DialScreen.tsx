import { formatCoordinates } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { PositionButton } from '../position/PositionButton';
import { Screen } from '../Screen';
import { AlignSheet } from './AlignSheet';
import type { Compass } from './compass';
import { CompassActions } from './CompassActions';
import { DisturbanceBanner, NorthNote } from './CompassNotes';

/** A screen lower than this is a phone on its side, with no room for words above the dial. */
const LOW_BELOW = 560;

function useDialSize(isWide: boolean): number {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const across = width - left - right - 2 * space.lg;
  if (!isWide) return Math.min(across, Math.max(260, height * 0.39), 460);
  return Math.min((across - space.xl) / 2, height - (height < LOW_BELOW ? 140 : 304), 620);
}

interface Props {
  title: string;
  actions?: ReactNode;
  position: Position;
  compass: Compass;
  reversible?: boolean;
  /** What to aim for. */
  choice: ReactNode;
  headline: ReactNode;
  dial: (size: number) => ReactNode;
  children: ReactNode;
}

/** The layout that the sun and the satellite screens share: one column, or the dial beside the rest. */
export function DialScreen({
  title,
  actions,
  position,
  compass,
  reversible,
  choice,
  headline,
  dial,
  children,
}: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const isWide = useIsWide();
  const isLow = useWindowDimensions().height < LOW_BELOW;
  const size = useDialSize(isWide);
  const [isAligning, setAligning] = useState(false);
  const buttons = (
    <CompassActions compass={compass} onAlign={() => setAligning(true)} reversible={reversible} />
  );
  const details = (
    <>
      <DisturbanceBanner compass={compass} />
      {children}
      <PositionButton />
      <NorthNote position={position} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={`${formatCoordinates(position, language)} · ${t('dial.trueNorth')}`}
      actions={actions}
      wide={isWide}
      scroll={false}
      footer={!isWide && buttons}
    >
      {/* Turning the phone keeps the details and sheets mounted, with what was typed there. */}
      <View style={styles.columns}>
        {isWide && (
          <ScrollView tabIndex={0} style={styles.column} contentContainerStyle={styles.content}>
            {!isLow && headline}
            {dial(size)}
            {!isLow && buttons}
          </ScrollView>
        )}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.column}
          contentContainerStyle={styles.content}
        >
          {choice}
          {(!isWide || isLow) && headline}
          {isWide ? isLow && buttons : dial(size)}
          {details}
        </ScrollView>
      </View>
      {isAligning && (
        <AlignSheet compass={compass} position={position} onClose={() => setAligning(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
  column: { flex: 1 },
  content: { gap: space.md, paddingBottom: space.md },
});
