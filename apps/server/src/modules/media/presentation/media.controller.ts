import {
  photoLimits,
  photoQuerySchema,
  photoUploadQuerySchema,
  photoUploadReplySchema,
  type PhotoQuery,
  type PhotoUploadQuery,
  type PhotoUploadReply,
  type User,
} from '@caravan/schema';
import { Controller, Get, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidParam, ValidQuery } from '../../../core/http/validated';
import { PhotosService } from '../application/photos.service';
import { noFile, tooLarge } from '../application/refusals';

// Other people's photos can be hidden or withdrawn, so devices ask again after five minutes.
const ownCaching = 'private, max-age=31536000, immutable';
const publishedCaching = 'private, max-age=300';

const limits = { fileSize: photoLimits.maxBytes, files: 1, fields: 10, fieldSize: 1024 };

async function fileOf(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ limits }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw noFile;
  const file = await part.toBuffer().catch(() => undefined);
  // `toBuffer` can also resolve with the first 5 MB, depending on how the chunks arrive.
  if (part.file.truncated) throw tooLarge;
  if (!file) throw noFile;
  return file;
}

@Controller('media')
export class MediaController {
  constructor(private readonly photos: PhotosService) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
  })
  @Replies(photoUploadReplySchema, 201)
  async upload(
    @Caller() caller: User,
    @ValidQuery(photoUploadQuerySchema) { key }: PhotoUploadQuery,
    @Req() request: FastifyRequest,
  ): Promise<PhotoUploadReply> {
    return { photoKey: await this.photos.upload(caller.id, await fileOf(request), key) };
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
