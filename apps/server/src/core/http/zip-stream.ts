import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ArchiveFile {
  name: string;
  content: AsyncIterable<Buffer | string> | Iterable<Buffer | string>;
}

/**
 * Asks for each file once the reader has taken the one before. A failure half way destroys the
 * stream, so that the reader cannot take a part for the whole.
 */
export function zipOf(files: AsyncIterable<ArchiveFile>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const readerGone = new AbortController();
  output.once('close', () => readerGone.abort());
  const fill = async () => {
    for await (const { name, content } of files) {
      const input = Readable.from(content, { objectMode: false, signal: readerGone.signal });
      zip.addReadStream(input, name, { compress: !name.endsWith('.jpg') });
      await finished(input);
    }
    zip.end();
  };
  fill().catch((error: unknown) => output.destroy(error as Error));
  return output;
}
