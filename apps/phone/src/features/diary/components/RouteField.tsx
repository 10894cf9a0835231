import { diaryLimits, type Position } from '@caravan/schema';
import FileUp from 'lucide-react-native/icons/file-up';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { PositionPickerModal } from '@/components/position/PositionPickerModal';
import { useAccuracyWords } from '@/components/position/useAccuracyWords';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { readDevicePosition } from '@/services/device/position.service';
import { space } from '@/theme';
import { useDiaryWords } from '../hooks/useDiaryWords';
import type { EntryEditor } from '../hooks/useEntryEditor';
import { useGpxImport } from '../hooks/useGpxImport';
import { outlineOfEntry } from '../routeOutline';
import { RouteMap } from './RouteMap';

export function RouteField({
  form,
  parts,
  addTrack,
  clearRoute,
}: Pick<EntryEditor, 'form' | 'parts' | 'addTrack' | 'clearRoute'>) {
  const { t } = useTranslation();
  const importTrack = useGpxImport({ parts, addTrack });
  const words = useDiaryWords();
  const accuracyWords = useAccuracyWords();
  const positions = useWatch({ control: form.control, name: 'route' });
  const outline = outlineOfEntry(parts, positions);
  const [busy, setBusy] = useState<'locating' | 'importing'>();
  const [problem, setProblem] = useState<{ message: string; offersPicker?: boolean }>();
  const [isPicking, setPicking] = useState(false);

  function add({ lat, lon }: Position, at: string | null) {
    const route = form.getValues('route') ?? [];
    const isFull = route.length >= diaryLimits.positions;
    setProblem(
      isFull ? { message: t('diary.route.full', { most: diaryLimits.positions }) } : undefined,
    );
    if (!isFull) form.setValue('route', [...route, { lat, lon, t: at }]);
  }

  async function locate() {
    setBusy('locating');
    const reading = await readDevicePosition('precise');
    setBusy(undefined);
    if ('problem' in reading) {
      setProblem({ message: t(`map.problems.${reading.problem}`), offersPicker: true });
      return;
    }
    const { isVague, text } = accuracyWords(reading.accuracyM);
    if (isVague) setProblem({ message: text, offersPicker: true });
    else add(reading.position, new Date().toISOString());
  }

  async function importGpx() {
    setProblem(undefined);
    setBusy('importing');
    const message = await importTrack();
    setBusy(undefined);
    if (message) setProblem({ message });
  }

  async function clear() {
    const agreed = await confirm({
      title: t('diary.route.clearTitle'),
      message: words.route(outline),
      action: t('diary.route.clearAction'),
    });
    if (agreed) clearRoute();
  }

  return (
    <View style={styles.field}>
      <Row spread wrap>
        <AppText variant="captionStrong">{t('diary.route.label')}</AppText>
        <AppText variant="caption" tone="muted" aria-live="polite">
          {outline.count > 0 ? words.route(outline) : t('diary.route.none')}
        </AppText>
      </Row>
      {outline.count > 0 && <RouteMap line={outline.line} />}
      <Row wrap>
        <Button
          compact
          kind="outline"
          icon={LocateFixed}
          label={t('diary.route.addPosition')}
          busy={busy === 'locating'}
          disabled={busy === 'importing'}
          onPress={() => void locate()}
          style={styles.add}
        />
        <Button
          compact
          kind="outline"
          icon={FileUp}
          label={t('diary.route.import')}
          busy={busy === 'importing'}
          disabled={busy === 'locating'}
          onPress={() => void importGpx()}
          style={styles.add}
        />
      </Row>
      {problem && (
        <Banner
          tone="warning"
          message={problem.message}
          action={
            problem.offersPicker
              ? { label: t('diary.route.pick'), onPress: () => setPicking(true) }
              : undefined
          }
        />
      )}
      {outline.count > 0 && (
        <Button compact kind="quiet" label={t('diary.route.clear')} onPress={() => void clear()} />
      )}
      <PositionPickerModal
        need="precise"
        visible={isPicking}
        onPick={(position) => add(position, null)}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm }, add: { flexGrow: 1 } });
