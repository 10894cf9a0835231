import { type SkyObstacle, type ObstacleKind } from '@caravan/rules';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { dialButton, DialScreen } from '@/components/dial/DialScreen';
import { usePaced } from '@/components/dial/paced';
import { useCompass } from '@/components/dial/useCompass';
import { useSkyline, type SkylinePart } from '@/components/dial/useSkyline';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/hooks/screenProps';
import { useTranslation } from '@/hooks/useTranslation';
import { KindChoice } from '../components/KindChoice';
import { ObstacleList } from '../components/ObstacleList';
import { ObstacleSheet } from '../components/ObstacleSheet';
import { SightingHeadline } from '../components/SightingHeadline';
import { SkylineDial } from '../components/SkylineDial';
import { useSighting } from '../hooks/useSighting';

const MOST_PARTS = 30;
const TWO_ROWS = 120;

export function SkylineScreen({ route: { params } }: ScreenProps<'Skyline'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = params;
  const compass = useCompass(position);
  const hasCompass = usePaced(compass.reading, ({ sensor }) => sensor !== 'missing');
  const [skyline, store] = useSkyline(position);
  const [earlier, setEarlier] = useState<SkylinePart[][]>([]);
  const [kind, setKind] = useState<ObstacleKind>('trees');
  const [edited, setEdited] = useState<number | 'new'>();
  const save = (parts: SkylinePart[]) => {
    setEarlier([skyline, ...earlier]);
    store(parts);
  };
  const undo = () => {
    setEarlier(earlier.slice(1));
    store(earlier[0] ?? skyline);
  };
  const isFull = skyline.length >= MOST_PARTS;
  const add = (obstacle: SkyObstacle) => {
    if (!isFull) save([{ kind, ...obstacle }, ...skyline]);
  };
  const sighting = useSighting(compass, add);
  const isSighting = sighting.endsDeg.length > 0;
  const blank = { kind, fromDeg: null, toDeg: null, heightDeg: null };

  return (
    <DialScreen
      title={t('skyline.title')}
      subtitle={t('skyline.subtitle')}
      actions={
        <>
          {earlier.length > 0 && <IconButton icon={Undo} label={t('common.undo')} onPress={undo} />}
          <IconButton
            icon={Plus}
            label={t('skyline.enter')}
            disabled={isFull}
            onPress={() => setEdited('new')}
          />
        </>
      }
      position={position}
      compass={compass}
      choice={<KindChoice value={kind} onChange={setKind} />}
      headline={<SightingHeadline compass={compass} sighting={sighting} />}
      dial={(size) => (
        <SkylineDial {...{ compass, size, skyline }} endsDeg={sighting.endsDeg} onDrawn={add} />
      )}
      detailsHeight={TWO_ROWS}
      buttons={
        <>
          <Button
            {...dialButton}
            kind="outline"
            label={t(isSighting ? 'skyline.startOver' : 'common.done')}
            onPress={isSighting ? sighting.startOver : () => navigation.goBack()}
          />
          {hasCompass && (
            <Button
              {...dialButton}
              label={t(`skyline.${sighting.step}.mark`)}
              disabled={isFull || !sighting.canMark}
              onPress={sighting.mark}
            />
          )}
        </>
      }
    >
      {isFull && <Banner tone="warning" message={t('skyline.full', { most: MOST_PARTS })} />}
      {skyline.length === 0 && <Banner message={t('skyline.empty')} />}
      <ObstacleList
        skyline={skyline}
        onEdit={setEdited}
        onRemove={(part) => save(skyline.filter((other) => other !== part))}
      />
      {edited !== undefined && (
        <ObstacleSheet
          initial={edited === 'new' ? blank : (skyline[edited] ?? blank)}
          onSave={(part) =>
            edited === 'new'
              ? add(part)
              : save(skyline.map((old, at) => (at === edited ? part : old)))
          }
          onClose={() => setEdited(undefined)}
        />
      )}
    </DialScreen>
  );
}
