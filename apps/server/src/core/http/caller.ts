import type { User } from '@caravan/schema';
import { createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyRequest } from 'fastify';

export interface SignedInRequest extends FastifyRequest {
  caller: User;
}

/** Every route needs a bearer token unless it is marked with this. */
export const OpenToAll = () => RouteConfig({ isOpenToAll: true });

export const isOpenToAll = (request: FastifyRequest) =>
  'isOpenToAll' in request.routeOptions.config;

/** The signed-in user. */
export const Caller = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<SignedInRequest>().caller,
);
