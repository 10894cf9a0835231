// The phone's sync code against the server's. SYNC_RUNS=2000 makes a long run; SEED moves it.
import { useTestServer } from './harness';
import { World } from './simulation/world';

const server = useTestServer();
const runs = Number(process.env.SYNC_RUNS ?? 12);
const firstSeed = Number(process.env.SEED ?? 1);
const tally = {};

const realNow = Date.now;
afterEach(() => (Date.now = realNow));

test.each(Array.from({ length: runs }, (_, run) => firstSeed + run))(
  'three devices converge and lose nothing, seed %i',
  async (seed) => {
    const world = new World(server, seed, tally);
    Date.now = () => world.nowMs;
    await world.play({ steps: 90, withRestore: seed % 5 === 0 });
  },
);

test('the runs met conflicts and faults', () => {
  if (process.env.SYNC_RUNS) console.log(tally);
  for (const event of [
    'records in conflict',
    'lost replies',
    'duplicates',
    'crashes armed',
    'restores',
    'load: split',
    'told: heavier',
  ]) {
    expect(tally[event]).toBeGreaterThan(0);
  }
});
