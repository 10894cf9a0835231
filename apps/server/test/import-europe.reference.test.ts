import { join } from 'node:path';
import { foundPitchSchema } from '@caravan/schema';
import { PitchImportService } from '../src/modules/pitches/application/pitch-import.service';
import { read } from './community';
import { useTestServer } from './harness';

const server = useTestServer();

test('the European campsites import and can be searched', async () => {
  const file = join(process.env.REFERENCE_DIR, 'europe-osm.geojson.gz');
  const { read: features, added, skipped } = await server.app.get(PitchImportService).import(file);
  expect({ features, added }).toEqual({ features: 62_386, added: 57_363 });
  expect([...skipped.keys()].filter((reason) => /position|id/.test(reason))).toEqual([]);

  const user = await server.signIn();
  const world = { west: -180, east: 180, south: -90, north: 90 };
  expect((await read(user, '/pitches/clusters', world)).total).toBe(added);
  const { items } = await read(user, '/pitches', {
    lat: 45.5,
    lon: 10.72,
    radius: 30,
    outfitM: 12,
  });
  expect(items.map((pitch) => foundPitchSchema.strict().parse(pitch))).toHaveLength(50);
  expect((await read(user, '/pitches', { q: 'tromso' })).items[0].name).toContain('Tromsø');
});
