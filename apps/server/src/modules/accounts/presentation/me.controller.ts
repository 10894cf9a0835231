import { profileChangeSchema, userSchema, type ProfileChange, type User } from '@caravan/schema';
import { Controller, Get, Patch } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidBody } from '../../../core/http/validated';
import { ProfileService } from '../application/profile.service';

@Controller('me')
export class MeController {
  constructor(private readonly profile: ProfileService) {}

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
}
