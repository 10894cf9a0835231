import { checklistNames } from '@caravan/schema';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { confirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import type { GrowingListRef } from '@/components/GrowingList';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useOpenList } from '@/hooks/useChecklist';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { startNewRun } from '../checklistEdits';
import { ItemList } from '../components/ItemList';
import { ItemSheet } from '../components/ItemSheet';
import { LateTicks } from '../components/LateTicks';
import { RunKindChoice } from '../components/RunKindChoice';
import { RunProgress } from '../components/RunProgress';
import { useSeededChecklist } from '../hooks/useSeededChecklist';

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const [list, setList] = useOpenList();
  const checklist = useSeededChecklist(list);
  const { items, asked, done, ticked, run, runId } = checklist;
  const isComplete = done === asked.length;
  const [isEditing, setEditing] = useState(false);
  const [sheet, setSheet] = useState<{ itemId?: string }>();
  const itemList = useRef<GrowingListRef>(null);

  // A sync may change the run while the question is open.
  const startRun = useLatestCallback(() => startNewRun(checklist));

  const startOver = useLatestCallback(async () => {
    const agreed =
      isComplete ||
      (await confirm({
        title: t('checklists.newRun.title'),
        message: t('checklists.newRun.message', { count: ticked.size }),
        action: t('checklists.newRun.action'),
      }));
    if (agreed) startRun();
  });

  const controls = (
    <>
      <RunProgress done={done} total={asked.length} />
      <Row wrap>
        <Button
          compact
          kind="outline"
          label={t('checklists.item.add')}
          onPress={() => setSheet({})}
          style={styles.button}
        />
        <Button
          compact
          kind={isComplete ? 'primary' : 'outline'}
          label={t('checklists.newRun.label')}
          disabled={ticked.size === 0}
          onPress={() => void startOver()}
          style={styles.button}
        />
      </Row>
    </>
  );
  const lists = (
    <Choice
      hideLabel
      label={t('checklists.title')}
      options={checklistNames.map((value) => ({ value, label: t(`checklists.lists.${value}`) }))}
      value={list}
      onChange={setList}
    />
  );
  const kinds = !isEditing && <RunKindChoice checklist={checklist} />;
  const started = run && t('checklists.started', { date: format.date(run.startedAt) });

  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={t('checklists.title')}
      subtitle={isEditing ? t('checklists.editHint') : (started ?? t('checklists.tickHint'))}
      actions={
        <IconButton
          icon={isEditing ? Check : Pencil}
          label={t(isEditing ? 'common.done' : 'checklists.editList')}
          onPress={() => setEditing(!isEditing)}
        />
      }
      footer={!isWide && controls}
    >
      {!isWide && lists}
      <Row style={styles.columns}>
        <View style={styles.list}>
          <ItemList
            key={runId}
            ref={itemList}
            checklist={checklist}
            isEditing={isEditing}
            onEdit={(itemId) => setSheet({ itemId })}
            header={
              <>
                {!isWide && kinds}
                <LateTicks checklist={checklist} />
                {items.length === 0 && (
                  <EmptyState
                    icon={ListChecks}
                    title={t('checklists.empty.title')}
                    message={t('checklists.empty.message')}
                  />
                )}
              </>
            }
          />
        </View>
        {isWide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {lists}
            {kinds}
            {controls}
          </ScrollView>
        )}
      </Row>
      {sheet && (
        <ItemSheet
          checklist={checklist}
          item={items.find(({ id }) => id === sheet.itemId)}
          onSaved={(index) => index === items.length && itemList.current?.showEnd()}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, alignItems: 'stretch', gap: space.xl },
  list: { flexGrow: 3, flexBasis: 0 },
  side: { flexGrow: 2, flexBasis: 0 },
  sideContent: { gap: space.lg },
  button: { flexGrow: 1, flexShrink: 1 },
});
