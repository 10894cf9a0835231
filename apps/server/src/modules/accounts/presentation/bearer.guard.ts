import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../../core/errors/refusal';
import { isOpenToAll, type SignedInRequest } from '../../../core/http/caller';
import { SignInService } from '../application/sign-in.service';

const notSignedIn = new Refusal(401, { en: 'Sign in to continue.', de: 'Bitte melde dich an.' });

export function bearerTokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

@Injectable()
export class BearerGuard implements CanActivate {
  constructor(
    private readonly signIn: SignInService,
    { httpAdapter }: HttpAdapterHost<FastifyAdapter>,
  ) {
    // Guards run after the body has been read, and a stranger's must not be.
    // Commands have no adapter.
    (httpAdapter as FastifyAdapter | null)?.getInstance().addHook('onRequest', async (request) => {
      if (!['GET', 'HEAD'].includes(request.method) && !request.is404) await this.admit(request);
    });
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    await this.admit(http.getRequest<FastifyRequest>());
    http.getResponse<FastifyReply>().header('cache-control', 'no-store');
    return true;
  }

  private async admit(request: FastifyRequest & Partial<Pick<SignedInRequest, 'caller'>>) {
    if (request.caller || isOpenToAll(request)) return;
    const token = bearerTokenOf(request);
    const caller = token && (await this.signIn.identify(token));
    if (!caller) throw notSignedIn;
    request.caller = caller;
  }
}
