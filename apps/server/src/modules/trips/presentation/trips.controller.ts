import {
  listedTripSchema,
  ownShareSchema,
  pageQuerySchema,
  pageSchema,
  sharedTripSchema,
  shareInputSchema,
  sharePreviewSchema,
  type ListedTrip,
  type OwnShare,
  type Page,
  type PageQuery,
  type SharedTrip,
  type ShareInput,
  type SharePreview,
  type User,
} from '@caravan/schema';
import { Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidBody, ValidParam, ValidQuery } from '../../../core/http/validated';
import { SharedTripsService } from '../application/shared-trips.service';
import { TripSharingService } from '../application/trip-sharing.service';

@Controller()
export class TripsController {
  constructor(
    private readonly sharing: TripSharingService,
    private readonly trips: SharedTripsService,
  ) {}

  @Get('trips')
  @Replies(pageSchema(listedTripSchema))
  list(
    @Caller() caller: User,
    @ValidQuery(pageQuerySchema) query: PageQuery,
  ): Promise<Page<ListedTrip>> {
    return this.trips.list(caller, query);
  }

  @Get('trips/:id')
  @Replies(sharedTripSchema)
  read(@Caller() caller: User, @ValidParam('id') id: string): Promise<SharedTrip> {
    return this.trips.read(caller, id);
  }

  @Get('trips/:id/share')
  @Replies(sharePreviewSchema)
  preview(@Caller() caller: User, @ValidParam('id') id: string): Promise<SharePreview> {
    return this.sharing.preview(caller, id);
  }

  @Post('trips/:id/share')
  @Replies(sharedTripSchema, 201)
  share(
    @Caller() caller: User,
    @ValidParam('id') id: string,
    @ValidBody(shareInputSchema) input: ShareInput,
  ): Promise<SharedTrip> {
    return this.sharing.share(caller, id, input);
  }

  @Delete('trips/:id/share')
  @HttpCode(204)
  unshare(@Caller() caller: User, @ValidParam('id') id: string): Promise<void> {
    return this.sharing.unshare(caller, id);
  }

  @Get('me/shared-trips')
  @Replies(pageSchema(ownShareSchema))
  own(@Caller() caller: User): Promise<Page<OwnShare>> {
    return this.trips.own(caller);
  }
}
