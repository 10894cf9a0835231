import type { Entity, RecordType } from '@caravan/schema';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '@/store';
import { findIn } from '@/store/recordTable';
import { changeRecords, dataOf, type RecordChange } from '@/store/records';

const mostSteps = 200;

interface Step {
  changes: readonly RecordChange[];
  /** The plan to show after taking this step, so that no undo happens out of sight. */
  planId: string;
}

/** Edits that are kept at once and can be undone and redone, each as a whole. */
export function useEditHistory(showPlan: (planId: string) => void) {
  const store = useStore<RootState>();
  const [{ past, future }, setSteps] = useState({ past: [] as Step[], future: [] as Step[] });

  /** Takes a step and returns the one that leads back. */
  const take = useCallback(
    ({ changes, planId }: Step): Step => {
      const { tables } = store.getState().records;
      const back = changes.map(({ type, id }) => {
        const record = findIn<Entity<RecordType>>(tables[type], id);
        return { type, id, data: record ? dataOf(record) : null } as RecordChange;
      });
      changeRecords(changes);
      return { changes: back, planId };
    },
    [store],
  );

  const commit = useCallback(
    (planId: string, changes: readonly RecordChange[]) => {
      if (changes.length === 0) return;
      const back = take({ changes, planId });
      setSteps((steps) => ({ past: [back, ...steps.past].slice(0, mostSteps), future: [] }));
    },
    [take],
  );

  const retake = (step: Step) => {
    showPlan(step.planId);
    return take(step);
  };
  const [last, ...earlier] = past;
  const [next, ...later] = future;
  return {
    commit,
    undo: last && (() => setSteps({ past: earlier, future: [retake(last), ...future] })),
    redo: next && (() => setSteps({ past: [retake(next), ...past], future: later })),
  };
}
