/** What the stores need of AsyncStorage. */
export interface KeyValue {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

// Older Androids fail above 999 keys a call.
export const keysPerCall = 500;

/** Reads in batches, so that the screen can draw in between. */
export async function* readBatches(storage: KeyValue, keys: string[]) {
  for (let start = 0; start < keys.length; start += keysPerCall) {
    yield Object.entries(await storage.getMany(keys.slice(start, start + keysPerCall)));
  }
}
