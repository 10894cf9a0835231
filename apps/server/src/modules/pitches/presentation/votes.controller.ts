import { voteTallySchema, type User, type VoteTally } from '@caravan/schema';
import { Controller, Delete, Put } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidParam } from '../../../core/http/validated';
import { ReviewsService } from '../application/reviews.service';

@Controller()
export class VotesController {
  constructor(private readonly reviews: ReviewsService) {}

  @Put('reviews/:id/helpful')
  @Replies(voteTallySchema)
  voteForReview(@Caller() caller: User, @ValidParam('id') id: string): Promise<VoteTally> {
    return this.reviews.vote(caller, id, 'review', true);
  }

  @Delete('reviews/:id/helpful')
  @Replies(voteTallySchema)
  unvoteReview(@Caller() caller: User, @ValidParam('id') id: string): Promise<VoteTally> {
    return this.reviews.vote(caller, id, 'review', false);
  }

  @Put('tips/:id/helpful')
  @Replies(voteTallySchema)
  voteForTip(@Caller() caller: User, @ValidParam('id') id: string): Promise<VoteTally> {
    return this.reviews.vote(caller, id, 'tip', true);
  }

  @Delete('tips/:id/helpful')
  @Replies(voteTallySchema)
  unvoteTip(@Caller() caller: User, @ValidParam('id') id: string): Promise<VoteTally> {
    return this.reviews.vote(caller, id, 'tip', false);
  }
}
