import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/QueryStates';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/hooks/useOnline';
import { usePitch, type KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  pitchId: string;
  /** `isStale` means that the server could not confirm what is shown. */
  children: (pitch: KnownPitch, isStale: boolean) => ReactElement;
}

/** Loads a pitch, and is the whole screen until it is there. */
export function WithPitch({ pitchId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { pitch, query } = usePitch(pitchId);
  if (pitch?.mergedInto) return <WithPitch pitchId={pitch.mergedInto}>{children}</WithPitch>;
  if (pitch) return children(pitch, !online || query.error !== undefined);

  return (
    <Screen title={t('pitch.title')}>
      {pitch === null && !query.isFetching ? (
        <EmptyState
          icon={MapPinOff}
          title={t('pitch.gone')}
          message={t('pitch.goneHelp')}
          action={{ label: t('pitch.backToList'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
