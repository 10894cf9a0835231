import { checklistItemText } from '@caravan/rules';
import { checklistNames } from '@caravan/schema';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { confirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePreference } from '@/hooks/usePreference';
import { useTranslation } from '@/hooks/useTranslation';
import { hapticTick } from '@/services/device/haptics.service';
import { space } from '@/theme';
import { saveItem, setTicked, startNewRun } from '../checklistEdits';
import { ItemRow, type ItemAction } from '../components/ItemRow';
import { ItemSheet } from '../components/ItemSheet';
import { LateTicks } from '../components/LateTicks';
import { RunProgress } from '../components/RunProgress';
import { useChecklist } from '../hooks/useChecklist';

const listSchema = z.enum(checklistNames);

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const [list = 'departure', setList] = usePreference('checklist', listSchema);
  const checklist = useChecklist(list);
  const { items, ticked, run, runId } = checklist;
  const [isEditing, setEditing] = useState(false);
  const [sheet, setSheet] = useState<{ itemId?: string }>();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const showsEndNext = useRef(false);

  const onAction = useLatestCallback((action: ItemAction, index: number) => {
    const item = items[index];
    if (!item) return;
    if (action === 'edit') return setSheet({ itemId: item.id });
    hapticTick();
    if (action === 'toggle') setTicked(checklist, item.id, !ticked.has(item.id));
    else saveItem(checklist, item, item, index + (action === 'up' ? -1 : 1));
  });
  // A sync may change the run while the question is open.
  const startRun = useLatestCallback(() => startNewRun(checklist));

  async function startOver() {
    const agreed =
      ticked.size === items.length ||
      (await confirm({
        title: t('checklists.newRun.title'),
        message: t('checklists.newRun.message', { count: ticked.size }),
        action: t('checklists.newRun.action'),
      }));
    if (agreed) startRun();
  }

  const controls = (
    <>
      <RunProgress done={ticked.size} total={items.length} />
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
          kind={ticked.size === items.length ? 'primary' : 'outline'}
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
        <ScrollView
          key={runId}
          ref={scroller}
          tabIndex={0}
          contentContainerStyle={styles.items}
          onContentSizeChange={() => {
            if (showsEndNext.current) scroller.current?.scrollToEnd({ animated: false });
            showsEndNext.current = false;
          }}
          style={styles.list}
        >
          <LateTicks checklist={checklist} />
          {items.length === 0 && (
            <EmptyState
              icon={ListChecks}
              title={t('checklists.empty.title')}
              message={t('checklists.empty.message')}
            />
          )}
          {items.map((item, index) => (
            <ItemRow
              key={item.id}
              text={checklistItemText(item, format.language)}
              index={index}
              isLast={index === items.length - 1}
              isTicked={ticked.has(item.id)}
              isEditing={isEditing}
              onAction={onAction}
            />
          ))}
        </ScrollView>
        {isWide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {lists}
            {controls}
          </ScrollView>
        )}
      </Row>
      {sheet && (
        <ItemSheet
          checklist={checklist}
          item={items.find(({ id }) => id === sheet.itemId)}
          onSaved={(index) => (showsEndNext.current = index === items.length)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, alignItems: 'stretch', gap: space.xl },
  list: { flexGrow: 3, flexBasis: 0 },
  items: { flexGrow: 1, gap: space.xs, paddingBottom: space.sm },
  side: { flexGrow: 2, flexBasis: 0 },
  sideContent: { gap: space.lg },
  button: { flexGrow: 1, flexShrink: 1 },
});
