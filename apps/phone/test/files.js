// react-native-fs over a map from path to content.
export const files = new Map();

const under = (path) => [...files.keys()].filter((file) => `${file}/`.startsWith(`${path}/`));

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const exists = async (path) => under(path).length > 0;
export const mkdir = jest.fn(async () => undefined);
export const copyFile = async (from, to) => void files.set(to, files.get(from));
export const unlink = async (path) => under(path).forEach((file) => files.delete(file));
export const writeFile = async (path, content) => void files.set(path, content);
export const readFile = async (path) => files.get(path);
export const read = async (path, length, position, encoding) =>
  Buffer.from(files.get(path))
    .subarray(position, position + length)
    .toString(encoding === 'ascii' ? 'latin1' : encoding);
export const stat = async (path) => ({ size: Buffer.byteLength(files.get(path)) });
export const readDir = async (folder) =>
  under(folder).map((path) => ({ path, name: path.slice(folder.length + 1) }));

export async function moveFile(from, to) {
  if (!files.has(from)) throw new Error(`No file at ${from}`);
  files.set(to, files.get(from));
  files.delete(from);
}

export const downloadFile = jest.fn(() => ({ promise: Promise.reject(new Error('No signal')) }));

/** Answers the next download. As in the library, only a success is written to the file. */
export const serveDownload = (statusCode, type, body) =>
  downloadFile.mockImplementationOnce(({ toFile }) => {
    if (statusCode === 200) files.set(toFile, body);
    const reply = { statusCode, headers: { 'Content-Type': type } };
    return { promise: Promise.resolve(statusCode === 200 ? reply : { ...reply, body }) };
  });
