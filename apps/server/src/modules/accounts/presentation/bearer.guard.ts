import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../../core/errors/refusal';
import { OPEN_TO_ALL, type SignedInRequest } from '../../../core/http/caller';
import { SignInService } from '../application/sign-in.service';

const notSignedIn = new Refusal(401, { en: 'Sign in to continue.', de: 'Bitte melde dich an.' });

export function bearerTokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

@Injectable()
export class BearerGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly signIn: SignInService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<boolean | undefined>(OPEN_TO_ALL, context.getHandler())) return true;
    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = bearerTokenOf(request);
    const caller = token && (await this.signIn.identify(token));
    if (!caller) throw notSignedIn;
    request.caller = caller;
    return true;
  }
}
