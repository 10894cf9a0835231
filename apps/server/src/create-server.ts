import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { LogController } from 'fastify';
import helmet from 'helmet';
import { AppModule } from './app.module';
import type { Config } from './core/config/config';
import { honourBodyLimits } from './core/http/body-limit';
import { readJsonBodies } from './core/http/json-body';
import { servePreview } from './core/http/preview';
import { Journal } from './core/journal/journal.service';
import { createLogger } from './core/logging/logger';

function serveApiReference(app: NestFastifyApplication): void {
  const about = new DocumentBuilder()
    .setTitle('Caravan Load API')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, about));
}

/** The whole server, migrated and ready to listen. */
export async function createServer(
  config: Config,
  log = createLogger(config),
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: (_address: string, hop: number) => hop < config.TRUSTED_PROXIES,
    requestTimeout: 120_000,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.with(config, log),
    adapter,
    { abortOnError: false, bodyParser: false, logger: false },
  );

  const journal = app.get(Journal);
  await journal.catchUp();

  const fastify = adapter.getInstance();
  fastify.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, never its address: queries hold coordinates and paths hold ids.
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  fastify.addHook('onSend', ({ method }, _reply, _payload, done) =>
    method === 'GET' ? done() : journal.beforeReply(done),
  );
  honourBodyLimits(fastify);
  readJsonBodies(fastify);
  const collectors = config.CARAVAN_SENTRY_DSN ? [new URL(config.CARAVAN_SENTRY_DSN).origin] : [];
  // Helmet's Fastify plugin would work the headers out anew for each request.
  const setSafetyHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:', ...collectors],
        upgradeInsecureRequests: null,
      },
    },
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    setSafetyHeaders(request.raw, reply.raw, () => done());
  });
  await app.register(multipart);
  await servePreview(fastify, config.CARAVAN_SENTRY_DSN);
  serveApiReference(app);
  return app.init();
}
