import { CachesDirectoryPath, copyFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { download, removeIfThere } from './download';
import { findPhotoFile } from './photoFiles.service';

/** What the server does not have. It goes beside the archive. */
export interface Unsent {
  userId: string;
  changes: object[];
  photoKeys: string[];
}

// Android can share only from the cache folder.
const folder = `${CachesDirectoryPath}/export`;

/** The server gathers the whole account before it answers. */
const timeout = 180_000;

export const exportFile = {
  /** Downloads the account's archive, and hands it to the share sheet. */
  async share(name: string, { userId, changes, photoKeys }: Unsent): Promise<void> {
    await exportFile.removeOld();
    await mkdir(folder);
    const archive = `${folder}/${name}.zip`;
    await download({ url: '/me/export/archive', timeout }, 'application/zip', archive);

    const paths = [archive];
    if (changes.length > 0) {
      const path = `${folder}/${name}-unsent.json`;
      await writeFile(path, JSON.stringify({ unsentChanges: changes }, null, 2), 'utf8');
      paths.push(path);
    }
    for (const key of photoKeys) {
      const from = await findPhotoFile(userId, key);
      if (!from) continue;
      await copyFile(from, `${folder}/${key}.jpg`);
      paths.push(`${folder}/${key}.jpg`);
    }
    await Share.open({
      urls: paths.map((path) => `file://${path}`),
      type: paths.length === 1 ? 'application/zip' : '*/*',
      failOnCancel: false,
    });
  },

  /** Hands a web page to the share sheet. */
  async sharePage(name: string, html: string): Promise<void> {
    const path = `${folder}/${name}.html`;
    await mkdir(folder);
    await removeIfThere(path);
    await writeFile(path, html, 'utf8');
    await Share.open({ url: `file://${path}`, type: 'text/html', failOnCancel: false });
  },

  /** Not straight after sharing, when the receiving app may still be reading. */
  removeOld: (): Promise<void> => removeIfThere(folder),
};
