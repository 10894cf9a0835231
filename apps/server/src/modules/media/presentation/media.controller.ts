import {
  photoQuerySchema,
  photoUploadQuerySchema,
  photoUploadReplySchema,
  type PhotoQuery,
  type PhotoUploadQuery,
  type PhotoUploadReply,
  type User,
} from '@caravan/schema';
import { Controller, Get, Post, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidParam, ValidQuery } from '../../../core/http/validated';
import { PhotosService } from '../application/photos.service';
import { UploadIntake } from './upload-intake';

// The app keeps its user's photos itself, where signing out erases them.
const ownCaching = 'private, no-store';
// Other people's can be hidden or withdrawn.
const publishedCaching = 'private, max-age=300';

@Controller('media')
export class MediaController {
  constructor(
    private readonly intake: UploadIntake,
    private readonly photos: PhotosService,
  ) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
  })
  @Replies(photoUploadReplySchema, 201)
  async upload(
    @Caller() caller: User,
    @ValidQuery(photoUploadQuerySchema) { key }: PhotoUploadQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<PhotoUploadReply> {
    const keep = (file: Buffer) => this.photos.upload(caller.id, file, key);
    return { photoKey: await this.intake.take(caller.id, reply, keep) };
  }

  @Get(':key')
  @ApiProduces('image/jpeg')
  async show(
    @Caller() caller: User,
    @ValidParam('key') key: string,
    @ValidQuery(photoQuerySchema) { size }: PhotoQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const photo = await this.photos.findFor(caller, key);
    const etag = `"${photo.fileId}-${size}"`;
    const isFresh = reply.request.headers['if-none-match']?.includes(etag);
    const jpeg = isFresh ? undefined : await this.photos.read(photo, size);
    await reply
      .status(isFresh ? 304 : 200)
      .type('image/jpeg')
      .headers({
        etag,
        vary: 'authorization',
        'cache-control': photo.isOwn ? ownCaching : publishedCaching,
      })
      .send(jpeg);
  }
}
