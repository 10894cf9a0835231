import type { ReportedContent, TargetType } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import type { Orm } from '../../../core/database/database';
import { ReportedContentRepository } from '../infrastructure/reported-content.repository';
import { PitchEditingService } from './pitch-editing.service';
import { ReviewsService } from './reviews.service';

/** All that moderation knows of one kind of content. */
export interface ReportTarget {
  /** By id, hidden ones too. What was deleted or never published is left out. */
  describe: (orm: Orm, ids: string[]) => Promise<Map<string, ReportedContent>>;
  setHidden: (tx: Orm, id: string, hidden: boolean) => Promise<void>;
}

@Injectable()
export class ReportTargets {
  private readonly targets = new Map<TargetType, ReportTarget>();

  constructor(
    content: ReportedContentRepository,
    pitches: PitchEditingService,
    reviews: ReviewsService,
  ) {
    this.add('pitch', {
      describe: (orm, ids) => content.pitches(orm, ids),
      setHidden: (tx, id, hidden) => pitches.setHidden(tx, id, hidden),
    });
    this.add('review', {
      describe: (orm, ids) => content.reviews(orm, ids),
      setHidden: (tx, id, hidden) => reviews.setHidden(tx, id, hidden),
    });
  }

  add(type: TargetType, target: ReportTarget): void {
    this.targets.set(type, target);
  }

  async describe(orm: Orm, type: TargetType, ids: string[]): Promise<Map<string, ReportedContent>> {
    return (await this.targets.get(type)?.describe(orm, ids)) ?? new Map();
  }

  async setHidden(tx: Orm, type: TargetType, id: string, hidden: boolean): Promise<void> {
    await this.targets.get(type)?.setHidden(tx, id, hidden);
  }
}
