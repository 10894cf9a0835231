import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { JSONParser, TokenType } from '@streamparser/json';
import { OperatorError } from '../../../core/errors/operator-error';

const gzipMagic = 0x1f8b;
const mostDepth = 32;
const mostFeatureMegabytes = 16;

const opens: unknown[] = [TokenType.LEFT_BRACE, TokenType.LEFT_BRACKET];
const closes: unknown[] = [TokenType.RIGHT_BRACE, TokenType.RIGHT_BRACKET];

async function openBytes(path: string): Promise<Readable> {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0);
  const bytes = file.createReadStream();
  // The pipeline hands a failure to its last stream, whose reader then gets it.
  return buffer.readUInt16BE() === gzipMagic
    ? pipeline(bytes, createGunzip(), () => undefined)
    : bytes;
}

/** The features of a FeatureCollection, plain or gzipped. Memory does not grow with the file. */
export async function* readFeatures(path: string): AsyncGenerator {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new JSONParser({ paths: ['$.features.*'], keepStack: false, separator: '' });
  const parsed: unknown[] = [];
  let count = 0;
  let depth = 0;
  let pendingBytes = 0;
  parser.onValue = ({ value }) => {
    parsed.push(value);
    count += 1;
    pendingBytes = 0;
  };
  parser.onToken = ({ token }) => {
    if (closes.includes(token)) depth -= 1;
    if (opens.includes(token) && ++depth > mostDepth)
      throw new Error(`It is nested more than ${mostDepth} levels deep`);
  };

  try {
    for await (const chunk of (await openBytes(path)) as AsyncIterable<Buffer>) {
      parser.write(decoder.decode(chunk, { stream: true }));
      yield* parsed.splice(0);
      if ((pendingBytes += chunk.length) > mostFeatureMegabytes * 2 ** 20)
        throw new Error(`No feature ends within ${mostFeatureMegabytes} MB`);
    }
    if (depth > 0) throw new Error('It ends in the middle, as an unfinished download does');
  } catch (error) {
    const where = count > 0 ? ` after feature ${count}` : '';
    throw new OperatorError(
      `Cannot read ${path}${where}: ${(error as Error).message}.\nIt must be a GeoJSON FeatureCollection in UTF-8, plain or gzipped.`,
    );
  }
  if (count === 0)
    throw new OperatorError(`${path} has no features. It must be a GeoJSON FeatureCollection.`);
}
