import { profileChangeSchema, userSchema, type ProfileChange, type User } from '@caravan/schema';
import { Controller, Delete, Get, HttpCode, Patch, type StreamableFile } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidBody } from '../../../core/http/validated';
import { PrivacyService } from '../application/privacy.service';
import { ProfileService } from '../application/profile.service';

@Controller('me')
export class MeController {
  constructor(
    private readonly profile: ProfileService,
    private readonly privacy: PrivacyService,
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
    return this.privacy.export(caller);
  }

  @Delete()
  @HttpCode(204)
  erase(@Caller() caller: User): Promise<void> {
    return this.privacy.erase(caller);
  }
}
