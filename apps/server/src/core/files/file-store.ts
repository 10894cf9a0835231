/** Where photos and the journal live. A call rejects only when the store itself fails. */
export abstract class FileStore {
  abstract write(name: string, bytes: Buffer, contentType: string): Promise<void>;
  /** Undefined if there is no such file. */
  abstract read(name: string): Promise<Buffer | undefined>;
  abstract remove(name: string): Promise<void>;
  /** The whole names of the files in a folder. */
  abstract list(folder: string): Promise<string[]>;
}
