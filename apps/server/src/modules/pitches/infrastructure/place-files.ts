import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../../core/errors/operator-error';
import { parserFor, type FeatureParser } from './place-formats';

const gzipMagic = 0x1f8b;
const mostFeatureMegabytes = 16;
const formats =
  'It must be GeoJSON, a GeoJSON sequence, Overpass JSON or GPX with waypoints, in UTF-8, plain or gzipped.';

async function openBytes(path: string): Promise<Readable> {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0);
  const bytes = file.createReadStream();
  // The pipeline hands a failure to its last stream, whose reader then gets it.
  return buffer.readUInt16BE() === gzipMagic
    ? pipeline(bytes, createGunzip(), () => undefined)
    : bytes;
}

/** A file's places as GeoJSON features. Memory does not grow with the file. */
export async function* readFeatures(path: string): AsyncGenerator {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parsed: unknown[] = [];
  let parser: FeatureParser | undefined;
  let count = 0;
  let pendingBytes = 0;
  const take = (feature: unknown) => {
    parsed.push(feature);
    count += 1;
    pendingBytes = 0;
  };

  try {
    for await (const chunk of (await openBytes(path)) as AsyncIterable<Buffer>) {
      parser ??= parserFor(chunk, take);
      parser.write(decoder.decode(chunk, { stream: true }));
      yield* parsed.splice(0);
      if ((pendingBytes += chunk.length) > mostFeatureMegabytes * 2 ** 20)
        throw new Error(`No feature ends within ${mostFeatureMegabytes} MB`);
    }
    if (parser?.isInsideEntry())
      throw new Error('It ends in the middle, as an unfinished download does');
  } catch (error) {
    const where = count > 0 ? ` after feature ${count}` : '';
    throw new OperatorError(
      `Cannot read ${path}${where}: ${(error as Error).message}.\n${formats}`,
    );
  }
  if (count === 0) throw new OperatorError(`${path} has no features. ${formats}`);
}
