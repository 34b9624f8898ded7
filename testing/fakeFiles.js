import { Platform } from 'react-native';

// react-native-fs's native half, over a Map from a path to { bytes }. A folder has no bytes.

const HOME = '/app data';
export const CACHE = `${HOME}/cache`;

const ANDROID_READ_FILE_BYTES = 1024 * 1024;

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

export function createFileSystem(phone) {
  const within = (path) =>
    [...phone.files.keys()].filter((other) => other === path || other.startsWith(`${path}/`));

  function fileAt(path) {
    if (!phone.files.has(path)) throw new Error(`ENOENT: no such file, open '${path}'`);
    return phone.files.get(path);
  }

  const sizeOf = (path) => fileAt(path).realSize ?? fileAt(path).bytes.length;

  const calls = {
    exists: (path) => within(path).length > 0,
    mkdir(path, options) {
      if (phone.isDiskFull && !phone.files.has(path))
        throw new Error('Directory could not be created');
      phone.files.set(path, { options });
    },
    stat: (path) => ({ size: sizeOf(path) }),
    readDir: (folder) =>
      fileAt(folder) &&
      within(folder)
        .filter((path) => parentOf(path) === folder)
        .map((path) => ({ path, name: path.slice(folder.length + 1), size: sizeOf(path) })),
    unlink(path) {
      if (within(path).length === 0) throw new Error('File does not exist');
      within(path).forEach((file) => phone.files.delete(file));
    },
    appendFile(path, base64) {
      fileAt(parentOf(path));
      if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
      const before = phone.files.get(path)?.bytes ?? Buffer.alloc(0);
      phone.files.set(path, { bytes: Buffer.concat([before, Buffer.from(base64, 'base64')]) });
    },
    moveFile(from, to) {
      if (Platform.OS === 'ios' && phone.files.has(to)) throw new Error('The item already exists.');
      phone.files.set(to, fileAt(from)).delete(from);
    },
    readFile(path) {
      const isTooBig = Platform.OS === 'android' && sizeOf(path) > ANDROID_READ_FILE_BYTES;
      if (isTooBig) throw new Error('OutOfMemoryError');
      return fileAt(path).bytes.toString('base64');
    },
    read(path, length, position) {
      if (Platform.OS === 'ios') throw new Error('Objective C type NSInteger * is unsupported');
      if (position >= sizeOf(path)) throw new Error('NegativeArraySizeException');
      return fileAt(path).bytes.toString('base64', position, position + length);
    },
  };

  const fallible = Object.entries(calls).map(([method, call]) => [
    method,
    async (...args) => {
      if (await phone.failFileCallWhen?.(method)) throw new Error(`EIO: ${method} failed`);
      return call(...args);
    },
  ]);

  return {
    RNFSCachesDirectoryPath: CACHE,
    RNFSDocumentDirectoryPath: `${HOME}/${Platform.OS === 'ios' ? 'Documents' : 'files'}`,
    RNFSLibraryDirectoryPath: Platform.OS === 'ios' ? `${HOME}/Library` : undefined,
    addListener() {},
    removeListeners() {},
    ...Object.fromEntries(fallible),
  };
}
