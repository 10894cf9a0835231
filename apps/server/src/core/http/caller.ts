import type { User } from '@caravan/schema';
import { createParamDecorator, SetMetadata } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface SignedInRequest extends FastifyRequest {
  caller: User;
}

export const OPEN_TO_ALL = Symbol('openToAll');

/** Every route needs a bearer token unless it is marked with this. */
export const OpenToAll = () => SetMetadata(OPEN_TO_ALL, true);

/** The signed-in user. */
export const Caller = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<SignedInRequest>().caller,
);
