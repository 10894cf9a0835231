#!/usr/bin/env node
import { program } from 'commander';
import { serveDemo } from './commands/demo/serve-demo';
import { grantModerator } from './commands/grant-moderator';
import { importPitches } from './commands/import-pitches';
import { serve } from './commands/serve';
import { readConfig } from './core/config/config';
import { OperatorError } from './core/errors/operator-error';

program
  .name('caravan-load')
  .description('The Caravan Load server. Settings come from the environment.');

program
  .command('serve')
  .description("run the API and the app's browser preview")
  .option('--demo', 'use a data folder of its own, with samples in it')
  .action(({ demo }: { demo?: true }) => (demo ? serveDemo : serve)(readConfig(process.env)));

program
  .command('import-pitches')
  .description('add and update pitches from an OpenStreetMap export')
  .argument('<file>', 'GeoJSON, plain or gzipped')
  .action((file: string) => importPitches(readConfig(process.env), file));

program
  .command('grant-moderator')
  .description('let an account hide and restore reported content')
  .argument('<email>', 'the address of an existing account')
  .option('--revoke', 'take that right away')
  .action((email: string, { revoke }: { revoke?: true }) =>
    grantModerator(readConfig(process.env), email, !revoke),
  );

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
