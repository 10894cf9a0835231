import type { ProfileChange, User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { UsersRepository } from '../infrastructure/users.repository';

@Injectable()
export class ProfileService {
  constructor(private readonly users: UsersRepository) {}

  async change(user: User, { displayName }: ProfileChange): Promise<User> {
    await this.users.rename(user.id, displayName);
    return { ...user, displayName };
  }
}
