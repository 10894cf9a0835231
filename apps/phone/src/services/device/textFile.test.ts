import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { files } from '../../../test/files';
import { pickTextFile } from './textFile.service';

function offer(text, size) {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', size }]);
  keepLocalCopy.mockImplementation(async () => {
    files.set('file:///my caches/import', text);
    return [{ status: 'success', localUri: 'file:///my%20caches/import' }];
  });
}

test('reads the picked file and leaves no copy', async () => {
  offer('<gpx/>', 6);
  expect(await pickTextFile(6)).toEqual({ text: '<gpx/>' });
  expect(files.size).toBe(0);
});

test.each([7, null])('refuses a large file whose stated size is %s', async (size) => {
  offer('1234567', size);
  expect(await pickTextFile(6)).toBe('tooLarge');
  expect(files.size).toBe(0);
});

test('tells cancelling from failing', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickTextFile(6)).toBe('cancelled');
  pick.mockRejectedValue(new Error('No provider'));
  await expect(pickTextFile(6)).rejects.toThrow('No provider');
});
