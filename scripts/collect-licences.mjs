// Writes the licences that Settings shows. Run it after changing the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const root = join(import.meta.dirname, '..');
/** @param {string[]} path */
const read = (...path) => readFileSync(join(root, ...path), 'utf8');

const found = new Map([
  ['Inter', { licence: 'OFL-1.1', text: read('apps/phone/assets/Inter-LICENSE.txt') }],
]);
for (const workspace of ['apps/phone', 'packages/rules', 'packages/schema']) {
  for (const name of Object.keys(JSON.parse(read(workspace, 'package.json')).dependencies)) {
    if (name.startsWith('@caravan/')) continue;
    const folder = join(workspace, 'node_modules', name);
    const file = readdirSync(join(root, folder)).find((entry) => /^licen[cs]e/i.test(entry));
    const { license } = JSON.parse(read(folder, 'package.json'));
    found.set(name, { licence: license, text: file ? read(folder, file) : '' });
  }
}

// Most licences differ only in their copyright line, so each paragraph is stored once.
/** @type {string[]} */
const paragraphs = [];
const libraries = [...found]
  .sort(([one], [other]) => one.localeCompare(other, 'en'))
  .map(([name, { licence, text }]) => ({
    name,
    licence,
    paragraphs: text
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
      .filter(Boolean)
      .map((paragraph) =>
        paragraphs.includes(paragraph)
          ? paragraphs.indexOf(paragraph)
          : paragraphs.push(paragraph) - 1,
      ),
  }));

writeFileSync(
  join(root, 'apps/phone/src/features/settings/licences.json'),
  `${JSON.stringify({ libraries, paragraphs })}\n`,
);
