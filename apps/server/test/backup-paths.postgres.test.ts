// backup.sh with folders as people name and mistake them.
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { scratchFolder } from '@caravan/testkit';
import { runBackup } from './processes';

let home;
const at = (path) => join(home.path, path);
const backup = (action, path, DATA_DIR = 'data') =>
  runBackup({ DATA_DIR }, action, { path }, home.path);

beforeEach(() => {
  home = scratchFolder();
  for (const file of ['data/database/PG_VERSION', 'data/photos/pitch.jpg', 'photos/wedding.jpg']) {
    mkdirSync(dirname(at(file)), { recursive: true });
    writeFileSync(at(file), 'content');
  }
});
afterEach(() => home.remove());

test('a backup may be named by its time of day', () => {
  backup('save', 'monday 10:30');
  backup('restore', 'monday 10:30', 'new:data');
  expect(readdirSync(at('new:data/database'))).toEqual(['PG_VERSION']);
  expect(readdirSync(at('new:data/photos'))).toContain('pitch.jpg');
});

test('saving never deletes photos by a mistaken folder', () => {
  expect(() => backup('save', '.')).toThrow('Name another folder');
  expect(readdirSync(at('photos'))).toEqual(['wedding.jpg']);

  backup('save', 'monday');
  backup('save', 'monday');
  expect(() => backup('save', 'monday', 'elsewhere')).toThrow('Set DATA_DIR');
  expect(readdirSync(at('monday/photos'))).toEqual(['pitch.jpg']);
});

test('a missing database or backup is named, and nothing is left behind', () => {
  expect(() => backup('save', 'monday', 'elsewhere')).toThrow('elsewhere/database');
  expect(() => backup('restore', 'monday', 'elsewhere')).toThrow('monday/database.tar');
  expect(['monday', 'elsewhere'].map(at).filter(existsSync)).toEqual([]);
});
