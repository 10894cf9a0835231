// react-native-fs over a map from path to content.
export const files = new Map();

const under = (path) => [...files.keys()].filter((file) => `${file}/`.startsWith(`${path}/`));

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const exists = async (path) => under(path).length > 0;
export const mkdir = async () => undefined;
export const unlink = async (path) => under(path).forEach((file) => files.delete(file));
export const writeFile = async (path, content) => void files.set(path, content);
export const readFile = async (path) => files.get(path);
export const stat = async (path) => ({ size: files.get(path).length });
export const readDir = async (folder) =>
  under(folder).map((path) => ({ path, name: path.slice(folder.length + 1) }));

export async function moveFile(from, to) {
  if (!files.has(from)) throw new Error(`No file at ${from}`);
  files.set(to, files.get(from));
  files.delete(from);
}
