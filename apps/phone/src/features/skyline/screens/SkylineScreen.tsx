import { type SkyObstacle, type ObstacleKind } from '@caravan/rules';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { dialButton, DialScreen } from '@/components/dial/DialScreen';
import { usePaced } from '@/components/dial/paced';
import { obstacleIcons } from '@/components/dial/SkylineDrawing';
import { useCompass } from '@/components/dial/useCompass';
import { useSkyline } from '@/components/dial/useSkyline';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { ScreenProps } from '@/hooks/screenProps';
import { useTranslation } from '@/hooks/useTranslation';
import { KindChoice } from '../components/KindChoice';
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
  const [skyline, save] = useSkyline(position);
  const [kind, setKind] = useState<ObstacleKind>('trees');
  const [edited, setEdited] = useState<number | 'new'>();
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
        <IconButton
          icon={Plus}
          label={t('skyline.enter')}
          disabled={isFull}
          onPress={() => setEdited('new')}
        />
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
      {skyline.map((part, index) => {
        const [name, detail] = [t(`skyline.kinds.${part.kind}`), t('skyline.extent', part)];
        return (
          <ListRow
            key={index}
            icon={obstacleIcons[part.kind]}
            title={name}
            detail={detail}
            onPress={() => setEdited(index)}
            actions={
              <IconButton
                bare
                icon={Trash}
                label={t('skyline.remove', { name, detail })}
                onPress={() => save(skyline.filter((other) => other !== part))}
              />
            }
          />
        );
      })}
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
