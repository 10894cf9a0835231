import {
  blockedAuthorSchema,
  pageSchema,
  type BlockedAuthor,
  type Page,
  type User,
} from '@caravan/schema';
import { Controller, Delete, Get, HttpCode, Put } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidParam } from '../../../core/http/validated';
import { BlocksService } from '../application/blocks.service';

@Controller('me/blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @Replies(pageSchema(blockedAuthorSchema))
  list(@Caller() caller: User): Promise<Page<BlockedAuthor>> {
    return this.blocks.list(caller);
  }

  @Put(':userId')
  @HttpCode(204)
  block(@Caller() caller: User, @ValidParam('userId') userId: string): Promise<void> {
    return this.blocks.block(caller, userId);
  }

  @Delete(':userId')
  @HttpCode(204)
  unblock(@Caller() caller: User, @ValidParam('userId') userId: string): Promise<void> {
    return this.blocks.unblock(caller, userId);
  }
}
