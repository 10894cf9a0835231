import type { Bounds } from '@caravan/rules';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import type { KeptAreas } from '../../hooks/useKeptAreas';

interface Props {
  kept: KeptAreas;
  /** What the map shows now. */
  bounds: Bounds;
  onShow: (bounds: Bounds) => void;
}

export function OfflineAreas({ kept, bounds, onShow }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { keeping } = kept;
  const isBusy = keeping !== undefined && 'share' in keeping;

  const remove = async (id: string) => {
    const question = {
      title: t('pitches.areas.removeTitle'),
      message: t('pitches.areas.removeMessage'),
      action: t('common.delete'),
    };
    if (await confirm(question)) await kept.remove(id);
  };

  return (
    <>
      <AppText variant="heading" role="heading">
        {t('pitches.areas.title')}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t(online ? 'pitches.areas.intro' : 'pitches.areas.needsSignal')}
      </AppText>
      {keeping && 'problem' in keeping && <Banner tone="bad" message={keeping.problem} />}
      {keeping && 'done' in keeping && <Banner tone="good" icon={Check} message={keeping.done} />}
      {isBusy ? (
        <>
          <View>
            <ProgressBar aria-label={t('pitches.areas.progress')} progress={keeping.share} />
          </View>
          <Button kind="outline" label={t('common.cancel')} onPress={kept.cancel} />
        </>
      ) : (
        <Button
          icon={Download}
          label={t('pitches.areas.keep')}
          disabled={!online}
          onPress={() => void kept.keep(bounds)}
        />
      )}
      {kept.areas.map((area) => (
        <ListRow
          key={area.id}
          icon={MapIcon}
          title={area.name}
          detail={t('pitches.areas.detail', {
            count: area.count,
            shown: format.number(area.count),
            date: format.date(area.keptAt),
          })}
          onPress={() => onShow(area.bounds)}
          actions={
            <>
              <IconButton
                bare
                icon={RefreshCw}
                label={t('pitches.areas.update', { name: area.name })}
                disabled={isBusy || !online}
                onPress={() => void kept.update(area)}
              />
              <IconButton
                bare
                icon={Trash}
                label={t('pitches.areas.remove', { name: area.name })}
                disabled={isBusy}
                onPress={() => void remove(area.id)}
              />
            </>
          }
        />
      ))}
    </>
  );
}
