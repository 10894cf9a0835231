// Runs one task in every package, skipping those whose inputs have not changed.
import { runOrExit } from './shell.mjs';

runOrExit(`turbo run ${process.argv[2]} --output-logs=errors-only --ui=stream`, {
  TURBO_TELEMETRY_DISABLED: '1',
});
