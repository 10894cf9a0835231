import type { PitchDetail } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { failureOf } from '@/api/http';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/QueryStates';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { pitchApi } from '@/store/community/pitchApi';
import { usePitchCopy } from '../../hooks/usePitchCopy';

interface Props {
  pitchId: string;
  /** `isStale` means that the server could not confirm what is shown. */
  children: (pitch: PitchDetail, isStale: boolean) => ReactElement;
}

/** Loads a pitch, and is the whole screen until it is there. */
export function WithPitch({ pitchId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const query = pitchApi.usePitchQuery(pitchId);
  const copy = usePitchCopy(pitchId, query);
  const isGone = query.error !== undefined && failureOf(query.error).status === 404;
  if (query.currentData && !isGone) {
    return children(query.currentData, !online || query.error !== undefined);
  }
  if (copy.pitch && !isGone) return children(copy.pitch, true);

  return (
    <Screen title={t('pitch.title')}>
      {isGone ? (
        <EmptyState
          icon={MapPinOff}
          title={t('pitch.gone')}
          message={t('pitch.goneHelp')}
          action={{ label: t('pitch.backToList'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <Pending query={{ ...query, isFetching: query.isFetching || copy.isReading }} />
      )}
    </Screen>
  );
}
