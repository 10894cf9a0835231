#!/usr/bin/env node
import { program } from 'commander';
import { serve } from './commands/serve';
import { readConfig } from './core/config/config';
import { OperatorError } from './core/errors/operator-error';

program
  .name('caravan-load')
  .description('The Caravan Load server. Settings come from the environment.');

program
  .command('serve')
  .description("run the API and the app's browser preview")
  .action(() => serve(readConfig(process.env)));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
