import { formatCoordinates } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useNavigation, StackActions } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Labelled } from '@/components/form/Labelled';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PositionPickerModal } from '@/components/position/PositionPickerModal';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { pitchApi } from '@/store/community/pitchApi';
import { PinMap } from '../detail/PinMap';

const CLOSE_BY_SHOWN = 3;
const MM_PER_KM = 1e6;

/** Warns without refusing: an aire often stands at the gate of a campsite. */
function CloseBy({ position, ownId }: { position: Position; ownId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePitchWords();
  const format = useFormat();
  const { currentData } = pitchApi.usePitchesCloseByQuery(position);
  const others = currentData?.items.filter(({ id }) => id !== ownId) ?? [];
  if (others.length === 0) return null;
  return (
    <>
      <Banner tone="warning" message={t('pitch.editor.closeBy', { count: others.length })} />
      {others.slice(0, CLOSE_BY_SHOWN).map(({ id, name, type, distanceKm }) => (
        <ListRow
          key={id}
          title={name}
          detail={`${words.type(type)} · ${format.quantity((distanceKm ?? 0) * MM_PER_KM, 'span', 0)}`}
          aside={<Icon glyph={ChevronRight} tone="muted" />}
          onPress={() => navigation.dispatch(StackActions.push('PitchDetail', { pitchId: id }))}
        />
      ))}
    </>
  );
}

interface Props {
  pitchId: string;
  value: Position | undefined;
  onChange: (position: Position) => void;
  warnsOfOthers: boolean;
  error?: string;
}

export function PositionField({ pitchId, value, onChange, warnsOfOthers, error }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [isPicking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  return (
    <Labelled label={t('pitch.location.title')} hint={t('pitch.editor.positionHint')} error={error}>
      {value ? (
        <Card>
          <PinMap {...value} />
          <Row wrap spread>
            <AppText variant="strong">
              {formatCoordinates(value, language, 5).replace(/([NS]) /, '$1\n')}
            </AppText>
            <Button compact kind="outline" label={t('pitch.editor.move')} onPress={pick} />
          </Row>
          {warnsOfOthers && <CloseBy position={value} ownId={pitchId} />}
        </Card>
      ) : (
        <Button kind="outline" icon={MapPin} label={t('pitch.editor.setPosition')} onPress={pick} />
      )}
      {isPicking && (
        <PositionPickerModal
          need="precise"
          initial={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
