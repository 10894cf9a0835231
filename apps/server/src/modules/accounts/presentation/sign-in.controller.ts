import {
  codeReplySchema,
  codeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
  type CodeReply,
  type CodeRequest,
  type Language,
  type Session,
  type VerifyRequest,
} from '@caravan/schema';
import { Controller, HttpCode, Ip, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { OpenToAll } from '../../../core/http/caller';
import { CallerLanguage } from '../../../core/http/request-language';
import { Replies, ValidBody } from '../../../core/http/validated';
import { SignInService } from '../application/sign-in.service';
import { bearerTokenOf } from './bearer.guard';

@Controller('auth')
export class SignInController {
  constructor(private readonly signIn: SignInService) {}

  @OpenToAll()
  @Post('code')
  @HttpCode(200)
  @Replies(codeReplySchema)
  sendCode(
    @ValidBody(codeRequestSchema) { email }: CodeRequest,
    @Ip() ip: string,
    @CallerLanguage() language: Language,
  ): Promise<CodeReply> {
    return this.signIn.sendCode(email, ip, language);
  }

  @OpenToAll()
  @Post('verify')
  @HttpCode(200)
  @Replies(sessionSchema)
  verify(
    @ValidBody(verifyRequestSchema) request: VerifyRequest,
    @Ip() ip: string,
  ): Promise<Session> {
    return this.signIn.verify(request, ip);
  }

  /** Open, so that signing out with a token that has already ended succeeds too. */
  @OpenToAll()
  @Post('sign-out')
  @HttpCode(204)
  async signOut(@Req() request: FastifyRequest): Promise<void> {
    const token = bearerTokenOf(request);
    if (token) await this.signIn.signOut(token);
  }
}
