import 'reflect-metadata';
import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module';
import type { Config } from '../core/config/config';
import { isDatabaseOutage } from '../core/database/outage';
import { OperatorError } from '../core/errors/operator-error';
import { createLogger } from '../core/logging/logger';

/** Runs a command on the server's services and database, without listening. */
export async function withServices<Result>(
  config: Config,
  work: (services: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const services = await NestFactory.createApplicationContext(
    // One statement of a large import may take minutes.
    AppModule.with({ ...config, DATABASE_TIMEOUT_SECONDS: 0 }, createLogger(config)),
    { abortOnError: false, logger: false },
  );
  try {
    return await work(services);
  } catch (error) {
    if (!isDatabaseOutage(error)) throw error;
    throw new OperatorError('The database went away. Run the command again once it is back.');
  } finally {
    await services.close();
  }
}
