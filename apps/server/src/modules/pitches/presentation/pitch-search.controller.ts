import {
  areaPageSchema,
  areaQuerySchema,
  clusterQuerySchema,
  foundPitchSchema,
  pageSchema,
  pitchMarkersSchema,
  pitchSearchSchema,
  type AreaPage,
  type AreaQuery,
  type ClusterQuery,
  type FoundPitch,
  type Page,
  type PitchMarkers,
  type PitchSearch,
  type User,
} from '@caravan/schema';
import { Controller, Get } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidQuery } from '../../../core/http/validated';
import { AreaDownloadService } from '../application/area-download.service';
import { PitchSearchService } from '../application/pitch-search.service';

@Controller('pitches')
export class PitchSearchController {
  constructor(
    private readonly areas: AreaDownloadService,
    private readonly directory: PitchSearchService,
  ) {}

  @Get()
  @Replies(pageSchema(foundPitchSchema))
  search(
    @Caller() caller: User,
    @ValidQuery(pitchSearchSchema) search: PitchSearch,
  ): Promise<Page<FoundPitch>> {
    return this.directory.search(caller, search);
  }

  @Get('clusters')
  @Replies(pitchMarkersSchema)
  clusters(@ValidQuery(clusterQuerySchema) query: ClusterQuery): Promise<PitchMarkers> {
    return this.directory.markers(query);
  }

  @Get('area')
  @Replies(areaPageSchema)
  area(@Caller() caller: User, @ValidQuery(areaQuerySchema) query: AreaQuery): Promise<AreaPage> {
    return this.areas.page(caller, query);
  }
}
