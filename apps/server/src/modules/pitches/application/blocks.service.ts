import type { BlockedAuthor, Page, User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../../../core/database/database';
import { Refusal } from '../../../core/errors/refusal';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { BlocksRepository } from '../infrastructure/blocks.repository';
import { writeLimits } from './allowances';

const mostBlocks = 1000;

const blockingSelf = new Refusal(422, {
  en: 'You cannot block yourself.',
  de: 'Du kannst dich nicht selbst blockieren.',
});
const tooManyBlocks = new Refusal(422, {
  en: `You can block ${mostBlocks} people at most. Unblock someone first.`,
  de: `Du kannst höchstens ${mostBlocks} Personen blockieren. Hebe zuerst eine Blockierung auf.`,
});

@Injectable()
export class BlocksService {
  constructor(
    private readonly allowances: AllowancesService,
    private readonly blocks: BlocksRepository,
    private readonly database: Database,
  ) {}

  async list(user: User): Promise<Page<BlockedAuthor>> {
    return { items: await this.blocks.list(this.database.orm, user.id), nextCursor: null };
  }

  async block(user: User, authorId: string): Promise<void> {
    if (authorId === user.id) throw blockingSelf;
    await this.allowances.spend(writeLimits.blocks, user.id);
    if ((await this.blocks.count(user.id)) >= mostBlocks) throw tooManyBlocks;
    await this.blocks.add(user.id, authorId);
  }

  unblock(user: User, authorId: string): Promise<void> {
    return this.blocks.remove(user.id, authorId);
  }
}
