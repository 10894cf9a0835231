import { useState } from 'react';
import { changeRecords, type RecordChange } from '@/store/records';

const mostSteps = 200;

interface Step {
  changes: readonly RecordChange[];
  /** The plan to show after taking this step, so that no undo happens out of sight. */
  planId: string;
}

/** Takes a step and returns the one that leads back, which leaves other devices' work alone. */
const take = ({ changes, planId }: Step): Step => ({ changes: changeRecords(changes), planId });

/** Edits that are kept at once and can be undone and redone, each as a whole. */
export function useEditHistory(showPlan: (planId: string) => void) {
  const [{ past, future }, setSteps] = useState({ past: [] as Step[], future: [] as Step[] });

  const commit = (planId: string, changes: readonly RecordChange[]) => {
    if (changes.length === 0) return;
    const back = take({ changes, planId });
    setSteps((steps) => ({ past: [back, ...steps.past].slice(0, mostSteps), future: [] }));
  };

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
