import type { exportFile as onPhone } from './exportFile.service';

let lastUrl = '';

export const exportFile: typeof onPhone = {
  async share(name, json) {
    await exportFile.removeOld();
    lastUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
  },
  removeOld: () => Promise.resolve(URL.revokeObjectURL(lastUrl)),
};
