import { languageOf, type Language } from '@caravan/schema';
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export function requestLanguage(request: FastifyRequest): Language {
  return languageOf(request.headers['accept-language']);
}

export const CallerLanguage = createParamDecorator((_: unknown, context) =>
  requestLanguage(context.switchToHttp().getRequest<FastifyRequest>()),
);
