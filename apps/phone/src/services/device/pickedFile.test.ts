import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { files } from '../../../test/files';
import { readPickedFile } from './pickedFile.service';
import { pieceBytes } from './pickedFile.types';

const pickPieces = (maxBytes) =>
  readPickedFile(maxBytes, async (next) => [await next(), await next(), await next()]);

function offer(text, size) {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', size }]);
  keepLocalCopy.mockImplementation(async () => {
    files.set('file:///my caches/import', text);
    return [{ status: 'success', localUri: 'file:///my%20caches/import' }];
  });
}

test('reads the picked file in pieces and leaves no copy', async () => {
  offer('ü'.repeat(pieceBytes / 2 + 1), null);
  const [first, second, end] = await pickPieces(2 * pieceBytes);
  expect([first.length, [...second], end.length]).toEqual([pieceBytes, [0xc3, 0xbc], 0]);
  expect(files.size).toBe(0);
});

test.each([7, null])('refuses a large file whose stated size is %s', async (size) => {
  offer('1234567', size);
  expect(await pickPieces(6)).toBe('tooLarge');
  expect(files.size).toBe(0);
});

test('tells cancelling from failing', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickPieces(6)).toBe('cancelled');
  pick.mockRejectedValue(new Error('No provider'));
  await expect(pickPieces(6)).rejects.toThrow('No provider');
});
