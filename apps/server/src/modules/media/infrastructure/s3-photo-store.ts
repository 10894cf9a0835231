import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { Config } from '../../../core/config/config';
import type { PhotoStore } from './photo-store';

// Shorter than the app's own wait, so that it hears why.
const inTime = () => ({ abortSignal: AbortSignal.timeout(10_000) });

export class S3PhotoStore implements PhotoStore, OnApplicationShutdown {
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

  async write(name: string, jpeg: Buffer): Promise<void> {
    await this.client.putObject(
      { Bucket: this.bucket, Key: name, Body: jpeg, ContentType: 'image/jpeg' },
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

  onApplicationShutdown(): void {
    this.client.destroy();
  }
}
