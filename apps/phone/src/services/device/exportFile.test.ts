import Share from 'react-native-share';
import { files } from '../../../test/files';
import { exportFile } from './exportFile.service';

test('a page is shared as a file, which goes with the other exports', async () => {
  Share.open.mockReset().mockResolvedValue({});
  await exportFile.sharePage('Load-sheet', '<p>Stützlast</p>');
  const [{ url, type }] = Share.open.mock.lastCall;
  const path = url.replace('file://', '');
  expect([files.get(path), type]).toEqual(['<p>Stützlast</p>', 'text/html']);
  await exportFile.removeOld();
  expect(files.has(path)).toBe(false);
});
