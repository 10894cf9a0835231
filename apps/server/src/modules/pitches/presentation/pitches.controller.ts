import {
  factsChangeSchema,
  keptPitchSchema,
  pageQuerySchema,
  pageSchema,
  pagesQuerySchema,
  pitchChangeSchema,
  pitchDetailSchema,
  pitchInputSchema,
  pitchPhotoInputSchema,
  type FactsChange,
  type KeptPitch,
  type Page,
  type PageQuery,
  type PagesQuery,
  type PitchChange,
  type PitchDetail,
  type PitchInput,
  type PitchPhotoInput,
  type User,
} from '@caravan/schema';
import { Controller, Delete, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidBody, ValidParam, ValidQuery } from '../../../core/http/validated';
import { CorrectionsService } from '../application/corrections.service';
import { PitchDetailsService } from '../application/pitch-details.service';
import { PitchEditingService } from '../application/pitch-editing.service';
import { PitchPagesService } from '../application/pitch-pages.service';
import { PitchPhotosService } from '../application/pitch-photos.service';

@Controller('pitches')
export class PitchesController {
  constructor(
    private readonly corrections: CorrectionsService,
    private readonly details: PitchDetailsService,
    private readonly editing: PitchEditingService,
    private readonly pages: PitchPagesService,
    private readonly photos: PitchPhotosService,
  ) {}

  @Post()
  @Replies(pitchDetailSchema, 201)
  async create(
    @Caller() caller: User,
    @ValidBody(pitchInputSchema) input: PitchInput,
  ): Promise<PitchDetail> {
    return this.details.show(caller, await this.editing.create(caller, input));
  }

  @Get('pages')
  @Replies(pageSchema(keptPitchSchema))
  async showPages(
    @Caller() caller: User,
    @ValidQuery(pagesQuerySchema) { ids }: PagesQuery,
  ): Promise<Page<KeptPitch>> {
    return { items: await this.pages.load(caller, ids), nextCursor: null };
  }

  @Get('suggestions')
  @Replies(pageSchema(pitchDetailSchema))
  waiting(
    @Caller() caller: User,
    @ValidQuery(pageQuerySchema) query: PageQuery,
  ): Promise<Page<PitchDetail>> {
    return this.corrections.waiting(caller, query);
  }

  @Get(':id')
  @Replies(pitchDetailSchema)
  show(@Caller() caller: User, @ValidParam('id') id: string): Promise<PitchDetail> {
    return this.details.show(caller, id);
  }

  @Patch(':id')
  @Replies(pitchDetailSchema)
  async change(
    @Caller() caller: User,
    @ValidParam('id') id: string,
    @ValidBody(pitchChangeSchema) change: PitchChange,
  ): Promise<PitchDetail> {
    await this.editing.change(caller, id, change);
    return this.details.show(caller, id);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@Caller() caller: User, @ValidParam('id') id: string): Promise<void> {
    return this.editing.remove(caller, id);
  }

  @Patch(':id/facts')
  @Replies(pitchDetailSchema)
  async answer(
    @Caller() caller: User,
    @ValidParam('id') id: string,
    @ValidBody(factsChangeSchema) facts: FactsChange,
  ): Promise<PitchDetail> {
    await this.corrections.answer(caller, id, facts);
    return this.details.show(caller, id);
  }

  @Post(':id/photos')
  @Replies(pitchDetailSchema, 201)
  async addPhoto(
    @Caller() caller: User,
    @ValidParam('id') id: string,
    @ValidBody(pitchPhotoInputSchema) { photoKey }: PitchPhotoInput,
  ): Promise<PitchDetail> {
    await this.photos.add(caller, id, photoKey);
    return this.details.show(caller, id);
  }

  @Delete(':id/photos/:photoKey')
  @Replies(pitchDetailSchema)
  async removePhoto(
    @Caller() caller: User,
    @ValidParam('id') id: string,
    @ValidParam('photoKey') photoKey: string,
  ): Promise<PitchDetail> {
    await this.photos.remove(caller, id, photoKey);
    return this.details.show(caller, id);
  }
}
