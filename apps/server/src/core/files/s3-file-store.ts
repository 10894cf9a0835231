import { NoSuchBucket, NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { Config } from '../config/config';
import type { FileStore } from './file-store';

// Shorter than the app's own wait, so that it hears why.
const inTime = () => ({ abortSignal: AbortSignal.timeout(10_000) });

export class S3FileStore implements FileStore, OnApplicationShutdown {
  private readonly client: S3;
  private readonly bucket: string | undefined;

  constructor(config: Config) {
    this.bucket = config.S3_BUCKET;
    this.client = new S3({
      endpoint: config.S3_ENDPOINT,
      region: config.S3_REGION,
      credentials: {
        accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
        secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
      },
      // Many compatible stores know neither bucket host names nor Amazon's newer checksums.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
  }

  async write(name: string, bytes: Buffer, contentType: string): Promise<void> {
    await this.client.putObject(
      { Bucket: this.bucket, Key: name, Body: bytes, ContentType: contentType },
      inTime(),
    );
  }

  async read(name: string): Promise<Buffer | undefined> {
    try {
      const { Body } = await this.client.getObject({ Bucket: this.bucket, Key: name }, inTime());
      return Body && Buffer.from(await Body.transformToByteArray());
    } catch (error) {
      if (error instanceof NoSuchKey) return undefined;
      throw error;
    }
  }

  async remove(name: string): Promise<void> {
    await this.client.deleteObject({ Bucket: this.bucket, Key: name }, inTime());
  }

  async list(folder: string): Promise<string[]> {
    const names: string[] = [];
    let ContinuationToken: string | undefined;
    try {
      do {
        const query = { Bucket: this.bucket, Prefix: `${folder}/`, ContinuationToken };
        const page = await this.client.listObjectsV2(query, inTime());
        names.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
        ContinuationToken = page.NextContinuationToken;
      } while (ContinuationToken);
    } catch (error) {
      // SeaweedFS makes the bucket with its first file.
      if (!(error instanceof NoSuchBucket)) throw error;
    }
    return names;
  }

  onApplicationShutdown(): void {
    this.client.destroy();
  }
}
