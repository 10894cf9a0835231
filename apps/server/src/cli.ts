#!/usr/bin/env node
import { program } from 'commander';
import { readConfig } from './core/config/config';
import { OperatorError } from './core/errors/operator-error';

// Commands are loaded on demand, so that help and refused settings come at once.
program
  .name('caravan-load')
  .description('The Caravan Load server. Settings come from the environment.');

program
  .command('serve')
  .description("run the API and the app's browser preview")
  .option('--demo', 'use a data folder of its own, with samples in it')
  .option('--import <file>', 'first add pitches, as import-pitches does')
  .action(async ({ demo, import: pitchFile }: { demo?: true; import?: string }) => {
    const serve = demo
      ? (await import('./commands/demo/serve-demo.js')).serveDemo
      : (await import('./commands/serve.js')).serve;
    await serve(readConfig(process.env), { pitchFile });
  });

program
  .command('import-pitches')
  .description('add and update pitches from an OpenStreetMap export')
  .argument(
    '<file>',
    'GeoJSON, a GeoJSON sequence, Overpass JSON or GPX waypoints, plain or gzipped',
  )
  .action(async (file: string) => {
    const { importPitches } = await import('./commands/import-pitches.js');
    await importPitches(readConfig(process.env), file);
  });

program
  .command('grant-moderator')
  .description('let an account hide and restore reported content')
  .argument('<email>', 'the address of an existing account')
  .option('--revoke', 'take that right away')
  .action(async (email: string, { revoke }: { revoke?: true }) => {
    const { grantModerator } = await import('./commands/grant-moderator.js');
    await grantModerator(readConfig(process.env), email, !revoke);
  });

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
