import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountsService } from './application/accounts.service';
import { ExportService } from './application/export.service';
import { ProfileService } from './application/profile.service';
import { SignInService } from './application/sign-in.service';
import { AccessTokensRepository } from './infrastructure/access-tokens.repository';
import { AwaitedAccountsRepository } from './infrastructure/awaited-accounts.repository';
import { SignInCodesRepository } from './infrastructure/sign-in-codes.repository';
import { UsersRepository } from './infrastructure/users.repository';
import { BearerGuard } from './presentation/bearer.guard';
import { MeController } from './presentation/me.controller';
import { SignInController } from './presentation/sign-in.controller';

@Module({
  controllers: [SignInController, MeController],
  providers: [
    AccessTokensRepository,
    AccountsService,
    AwaitedAccountsRepository,
    ExportService,
    ProfileService,
    SignInCodesRepository,
    SignInService,
    UsersRepository,
    { provide: APP_GUARD, useClass: BearerGuard },
  ],
})
export class AccountsModule {}
