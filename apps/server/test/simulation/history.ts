import { parentIdOf } from '@caravan/schema';

const markOf = (data) => data?.name ?? data?.text ?? data?.title;

/** What the users did, and what each of them had in front of them. Every edit has its own mark. */
export class History {
  private readonly records = new Map();
  /** Diary texts that nobody has replaced or deleted after seeing them. */
  private readonly texts = new Set();

  noteTexts(undo) {
    for (const { data: before, from: after } of undo) {
      if (before?.tripId) this.texts.delete(before.text);
      if (after?.tripId) this.texts.add(after.text);
    }
  }

  /** Also for a copy that the server made, which goes with its parent like any other record. */
  learn({ type, id, data }) {
    const record = this.records.get(id) ?? { type, edits: [], parentId: parentIdOf(type, data) };
    this.records.set(id, record);
    return record;
  }

  add({ type, id, data }, seen) {
    const record = this.learn({ type, id, data });
    const replaced = record.edits.findLast(({ mark }) => mark === (markOf(seen.data) ?? seen.mark));
    if (replaced) replaced.isReplaced = true;
    const edit = {
      mark: markOf(data) ?? `deletion ${record.edits.length}`,
      isDeletion: !data,
      isUndo: !!seen.mark,
    };
    record.edits.push(edit);
    return edit.mark;
  }

  /** Nothing is gone that nobody deleted. This holds across a restore of the server too. */
  expectNothingVanished(final) {
    for (const id of this.records.keys()) {
      if (!this.wasEverDeleted(id))
        expect({ id, isLive: !!final.get(id)?.data }).toEqual({ id, isLive: true });
    }
  }

  expectNoEditLost(final) {
    const keptTexts = [...final.values()].map(({ data }) => markOf(data));
    expect(keptTexts).toEqual(expect.arrayContaining([...this.texts]));
    for (const [id, { edits, parentId }] of this.records) {
      // The server makes a rescued trip anew whenever it needs one.
      if (!id.startsWith('00000000')) continue;
      const latest = edits.filter(({ isReplaced }) => !isReplaced);
      const allowed = latest.map(({ mark, isDeletion }) => (isDeletion ? 'deleted' : mark));
      if (this.wasEverDeleted(parentId)) allowed.push('deleted');
      const outcome = markOf(final.get(id).data) ?? 'deleted';
      // With one latest edit, which is to say no conflict, only that edit is allowed.
      expect(allowed).toContain(outcome);

      if (edits.some(({ isDeletion }) => isDeletion) && !edits.some(({ isUndo }) => isUndo)) {
        expect(outcome).toBe('deleted');
      }
    }
  }

  get conflicts() {
    return [...this.records.values()].filter(
      ({ edits }) => edits.filter(({ isReplaced }) => !isReplaced).length > 1,
    ).length;
  }

  private wasEverDeleted(id) {
    const record = this.records.get(id);
    return (
      !!record &&
      (record.edits.some(({ isDeletion }) => isDeletion) || this.wasEverDeleted(record.parentId))
    );
  }
}
