import { StreamableFile } from '@nestjs/common';
import { addToScratchFile, openScratchFile } from '../files/scratch-file';

/** An array that arrives a few items at a time. It can be read once. */
export type Batches<Item = unknown> = AsyncIterable<readonly Item[]>;

const isBatches = (value: unknown): value is Batches =>
  typeof value === 'object' && value !== null && Symbol.asyncIterator in value;

const holdsBatches = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && Object.values(value).some(isBatches);

/** Like `JSON.stringify`, but reads `Batches`, also as fields of the value and of their items. */
async function writeJson(value: unknown, write: (text: string) => Promise<void>): Promise<void> {
  let separator = '';
  if (isBatches(value)) {
    await write('[');
    for await (const batch of value) {
      if (batch.some(holdsBatches)) {
        for (const item of batch) {
          await write(separator);
          await writeJson(item, write);
          separator = ',';
        }
      } else if (batch.length > 0) {
        await write(separator + JSON.stringify(batch).slice(1, -1));
        separator = ',';
      }
    }
    await write(']');
  } else if (holdsBatches(value)) {
    await write('{');
    for (const [name, field] of Object.entries(value)) {
      if (field === undefined) continue;
      await write(`${separator}${JSON.stringify(name)}:`);
      await writeJson(field, write);
      separator = ',';
    }
    await write('}');
  } else {
    await write(JSON.stringify(value));
  }
}

const charactersPerWrite = 2 ** 16;

/**
 * A reply of any size. It is written to a nameless file first, so that a slow reader holds up no
 * transaction, a failure still gets its status, and nothing is left behind after a crash.
 */
export async function spoolJson(
  produce: (write: (value: object) => Promise<void>) => Promise<void>,
): Promise<StreamableFile> {
  const file = await openScratchFile();
  try {
    let unwritten = '';
    await produce((value) =>
      writeJson(value, async (text) => {
        unwritten += text;
        if (unwritten.length < charactersPerWrite) return;
        await addToScratchFile(file, unwritten);
        unwritten = '';
      }),
    );
    await addToScratchFile(file, unwritten);
    const { size: length } = await file.stat();
    const type = 'application/json; charset=utf-8';
    return new StreamableFile(file.createReadStream({ start: 0 }), { type, length });
  } catch (error) {
    await file.close();
    throw error;
  }
}
