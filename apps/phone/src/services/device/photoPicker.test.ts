import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhotos } from './photoPicker.service';

test.each([
  ['Android returns the original', { uri: 'file:///b.svg', fileSize: 900, width: -1 }],
  ['iOS names a file that it never wrote', { uri: 'file:///b.jpg', width: 0 }],
])('a picture that cannot be decoded costs no other: %s', async (_how, broken) => {
  const good = { uri: 'file:///a.jpg', fileSize: 400_000, width: 2048 };
  launchImageLibrary.mockResolvedValue({ assets: [broken, good] });
  expect(await pickPhotos('library', 2)).toEqual({
    photos: [{ uri: good.uri, bytes: good.fileSize }],
    problem: 'unreadable',
  });
});
