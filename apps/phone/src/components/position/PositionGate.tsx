import type { Position } from '@caravan/schema';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { PositionPicker } from './PositionPicker';

/** Shows its children once a position is known, and the picker if the device gives none. */
export function PositionGate({ children }: { children: (position: Position) => ReactNode }) {
  const { t } = useTranslation();
  const { position, problem, choose } = usePosition();
  const [wantsToPick, setWantsToPick] = useState(false);

  if (position) return children(position);
  if (!problem && !wantsToPick) {
    return (
      <EmptyState
        icon={LocateFixed}
        title={t('map.locating')}
        message={t('map.locatingHelp')}
        action={{ label: t('map.pickInstead'), onPress: () => setWantsToPick(true) }}
      />
    );
  }
  return (
    <>
      <AppText variant="heading" role="heading">
        {t('map.whereAreYou')}
      </AppText>
      <PositionPicker explainsProblem onPick={choose} />
    </>
  );
}
