import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

export const sampleImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const samplePhoto = () => sampleImage().jpeg().toBuffer();

export const sendFile = (api, file, key?) =>
  api.post('/media').query({ key }).attach('file', file, 'photo.jpg');

export async function uploadPhoto(api, key?) {
  const { body } = await sendFile(api, await samplePhoto(), key).expect(201);
  return body.photoKey;
}

export const photoFilesOf = (server) =>
  readdirSync(join(server.config.DATA_DIR, 'photos'), { recursive: true }).filter((name) =>
    name.endsWith('.jpg'),
  );
