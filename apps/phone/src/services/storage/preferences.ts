import { readBatches, type KeyValue } from './keyValue';
import type { WriteQueue } from './writeQueue';

const prefix = 'preference/';

/** Small values that stay on this device, such as drafts and the active caravan, as JSON text. */
export class Preferences {
  constructor(
    private readonly storage: KeyValue,
    private readonly queue: WriteQueue,
  ) {}

  async load(storedKeys: readonly string[]): Promise<Record<string, string>> {
    const keys = storedKeys.filter((key) => key.startsWith(prefix));
    const texts: Record<string, string> = {};
    for await (const batch of readBatches(this.storage, keys)) {
      for (const [key, text] of batch) if (text) texts[key.slice(prefix.length)] = text;
    }
    return texts;
  }

  write(name: string, text: string): void {
    this.queue.put(prefix + name, text);
  }
}
