import { profileChangeSchema, userSchema, type ProfileChange, type User } from '@caravan/schema';
import { Controller, Delete, Get, HttpCode, Patch, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidBody } from '../../../core/http/validated';
import { AccountsService } from '../application/accounts.service';
import { ExportService } from '../application/export.service';
import { ProfileService } from '../application/profile.service';

@Controller('me')
export class MeController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly exports: ExportService,
    private readonly profile: ProfileService,
  ) {}

  @Get()
  @Replies(userSchema)
  show(@Caller() caller: User): User {
    return caller;
  }

  @Patch()
  @Replies(userSchema)
  change(
    @Caller() caller: User,
    @ValidBody(profileChangeSchema) change: ProfileChange,
  ): Promise<User> {
    return this.profile.change(caller, change);
  }

  @Get('export')
  export(@Caller() caller: User): Promise<StreamableFile> {
    return this.exports.export(caller);
  }

  @Get('export/archive')
  @ApiProduces('application/zip')
  archive(@Caller() caller: User): Promise<StreamableFile> {
    return this.exports.archive(caller);
  }

  @Delete()
  @HttpCode(204)
  erase(@Caller() caller: User): Promise<void> {
    return this.accounts.erase(caller);
  }
}
