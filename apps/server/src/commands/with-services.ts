import 'reflect-metadata';
import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module';
import type { Config } from '../core/config/config';
import { createLogger } from '../core/logging/logger';

/** Runs a command on the server's services and database, without listening. */
export async function withServices<Result>(
  config: Config,
  work: (services: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const services = await NestFactory.createApplicationContext(
    AppModule.with(config, createLogger(config)),
    { abortOnError: false, logger: false },
  );
  return work(services).finally(() => services.close());
}
