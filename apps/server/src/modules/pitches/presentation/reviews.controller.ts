import {
  pageSchema,
  reviewInputSchema,
  reviewQuerySchema,
  reviewSchema,
  tipSchema,
  type Page,
  type Review,
  type ReviewInput,
  type ReviewQuery,
  type Tip,
  type User,
} from '@caravan/schema';
import { Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidBody, ValidParam, ValidQuery } from '../../../core/http/validated';
import { ReviewListsService } from '../application/review-lists.service';
import { ReviewsService } from '../application/reviews.service';

@Controller('pitches/:id')
export class ReviewsController {
  constructor(
    private readonly lists: ReviewListsService,
    private readonly reviews: ReviewsService,
  ) {}

  @Get('reviews')
  @Replies(pageSchema(reviewSchema))
  list(
    @Caller() caller: User,
    @ValidParam('id') pitchId: string,
    @ValidQuery(reviewQuerySchema) query: ReviewQuery,
  ): Promise<Page<Review>> {
    return this.lists.reviews(caller, pitchId, query);
  }

  @Get('tips')
  @Replies(pageSchema(tipSchema))
  tips(
    @Caller() caller: User,
    @ValidParam('id') pitchId: string,
    @ValidQuery(reviewQuerySchema) query: ReviewQuery,
  ): Promise<Page<Tip>> {
    return this.lists.tips(caller, pitchId, query);
  }

  @Post('reviews')
  @Replies(reviewSchema, 201)
  write(
    @Caller() caller: User,
    @ValidParam('id') pitchId: string,
    @ValidBody(reviewInputSchema) input: ReviewInput,
  ): Promise<Review> {
    return this.reviews.write(caller, pitchId, input);
  }

  @Delete('reviews/mine')
  @HttpCode(204)
  remove(@Caller() caller: User, @ValidParam('id') pitchId: string): Promise<void> {
    return this.reviews.remove(caller, pitchId);
  }
}
