import { join } from 'node:path';

// Two folders below the server in src/, in dist/ and in the packed release alike.
const serverFolder = join(__dirname, '../..');

export const migrationsFolder = join(serverFolder, 'migrations');
export const previewFolder = join(serverFolder, '../phone/dist');
