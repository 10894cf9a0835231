// Route inputs are checked by the zod schemas that the app's forms use. The same schemas describe
// the routes in the API reference.
import { idField, inLanguage, summarizeProblems } from '@caravan/schema';
import { createParamDecorator } from '@nestjs/common';
import { ApiBody, ApiParam, ApiQuery, ApiResponse, type SchemaObject } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../errors/refusal';
import { requestLanguage } from './request-language';

function describe(schema: z.ZodType, io: 'input' | 'output'): SchemaObject {
  return z.toJSONSchema(schema, {
    io,
    target: 'openapi-3.0',
    unrepresentable: 'any',
  }) as SchemaObject;
}

function validated(
  schema: z.ZodType,
  pick: (request: FastifyRequest) => unknown,
  documentation: MethodDecorator[],
): ParameterDecorator {
  const document: ParameterDecorator = (target, method = '') => {
    const descriptor = Object.getOwnPropertyDescriptor(target, method) ?? {};
    for (const decorate of documentation) decorate(target, method, descriptor);
  };
  return createParamDecorator(
    (_: unknown, context) => {
      const request = context.switchToHttp().getRequest<FastifyRequest>();
      const parsed = schema.safeParse(pick(request), inLanguage(requestLanguage(request)));
      if (parsed.success) return parsed.data;
      const message = summarizeProblems(parsed.error);
      throw new Refusal(422, { en: message, de: message });
    },
    [document],
  )();
}

export function ValidBody(schema: z.ZodType): ParameterDecorator {
  return validated(schema, (request) => request.body ?? {}, [
    ApiBody({ schema: describe(schema, 'input') }),
  ]);
}

export function ValidQuery(schema: z.ZodType): ParameterDecorator {
  const { properties = {}, required = [] } = describe(schema, 'input');
  const documentation = Object.entries(properties).map(([name, property]) =>
    ApiQuery({
      name,
      description: (property as SchemaObject).description ?? '',
      required: required.includes(name),
      schema: property,
    }),
  );
  return validated(schema, (request) => request.query, documentation);
}

/** A path parameter; a UUID unless another schema is given. */
export function ValidParam(name: string, schema: z.ZodType = idField): ParameterDecorator {
  const named = z.object({ [name]: schema }).transform((params) => params[name]);
  return validated(named, (request) => request.params, [
    ApiParam({ name, schema: describe(schema, 'input') }),
  ]);
}

export function Replies(schema: z.ZodType, status = 200): MethodDecorator {
  return ApiResponse({ status, schema: describe(schema, 'output') });
}
