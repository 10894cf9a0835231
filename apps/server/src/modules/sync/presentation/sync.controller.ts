import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  syncLimits,
  type Language,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
  type User,
} from '@caravan/schema';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { BodyLimit } from '../../../core/http/body-limit';
import { Caller } from '../../../core/http/caller';
import { CallerLanguage } from '../../../core/http/request-language';
import { Replies, ValidBody, ValidQuery } from '../../../core/http/validated';
import { SyncService } from '../application/sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post('push')
  @HttpCode(200)
  @BodyLimit(syncLimits.bytesPerPush)
  @Replies(pushReplySchema)
  push(
    @Caller() caller: User,
    @ValidBody(pushRequestSchema) request: PushRequest,
    @CallerLanguage() language: Language,
  ): Promise<PushReply> {
    return this.sync.push(caller.id, request, language);
  }

  @Get('pull')
  @Replies(pullReplySchema)
  pull(
    @Caller() caller: User,
    @ValidQuery(pullQuerySchema) { since }: PullQuery,
  ): Promise<PullReply> {
    return this.sync.pull(caller.id, since);
  }
}
