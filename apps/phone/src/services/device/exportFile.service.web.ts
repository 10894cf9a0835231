import { fetchBlob } from './blob.web';
import type { exportFile as onPhone } from './exportFile.service';
import { photoFiles } from './photoFiles.service';

const offered: string[] = [];

function offer(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  offered.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const exportFile: typeof onPhone = {
  async share(name, { userId, changes, photoKeys }) {
    await exportFile.removeOld();
    // A browser's time limit is for the whole download, which may take hours.
    offer(
      `${name}.zip`,
      await fetchBlob({ url: '/me/export/archive', timeout: 0 }, 'application/zip'),
    );
    if (changes.length > 0) {
      const json = JSON.stringify({ unsentChanges: changes }, null, 2);
      offer(`${name}-unsent.json`, new Blob([json], { type: 'application/json' }));
    }
    for (const key of photoKeys) {
      const jpeg = await photoFiles.formPart(userId, key);
      if (jpeg) offer(`${key}.jpg`, jpeg);
    }
  },
  sharePage(name, html) {
    offer(`${name}.html`, new Blob([html], { type: 'text/html' }));
    return Promise.resolve();
  },
  removeOld() {
    for (const href of offered.splice(0)) URL.revokeObjectURL(href);
    return Promise.resolve();
  },
};
