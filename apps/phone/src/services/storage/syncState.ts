import { v4 } from 'uuid';
import { z } from 'zod';
import { decodeJson } from './decodeJson';
import type { KeyValue } from './keyValue';
import type { WriteQueue } from './writeQueue';

const key = 'sync/state';

const stateSchema = z.object({
  deviceId: z.string(),
  cursor: z.string().optional(),
  /** The device has once read the account to its end. */
  hasPulled: z.boolean(),
  /** How many records stayed unreadable after the last attempt to fetch them again. */
  unreadable: z.number().default(0),
});
type State = z.infer<typeof stateSchema>;

/** Where this device stands with the server. */
export class SyncState {
  current: State = { deviceId: v4(), hasPulled: false, unreadable: 0 };

  constructor(
    private readonly storage: KeyValue,
    private readonly queue: WriteQueue,
  ) {}

  async load(): Promise<void> {
    const text = (await this.storage.getMany([key]))[key];
    const stored = decodeJson(text, stateSchema);
    // If it is new or damaged, the device reads the account from the top.
    if (stored) this.current = stored;
    else this.change({});
  }

  change(fields: Partial<State>): void {
    this.current = { ...this.current, ...fields };
    this.queue.put(key, JSON.stringify(this.current));
  }
}
