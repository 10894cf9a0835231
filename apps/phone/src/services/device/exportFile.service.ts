import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Android can share only from the cache folder.
const folder = `${CachesDirectoryPath}/export`;

export const exportFile = {
  async share(name: string, json: string): Promise<void> {
    await mkdir(folder);
    await writeFile(`${folder}/${name}`, json, 'utf8');
    await Share.open({
      url: `file://${folder}/${name}`,
      type: 'application/json',
      failOnCancel: false,
    });
  },

  /** Not straight after sharing, when the receiving app may still be reading. */
  async removeOld(): Promise<void> {
    if (await exists(folder)) await unlink(folder);
  },
};
