// Registers stubs of the libraries' native modules, so that their real JavaScript runs.
// The libraries look these up at import, so a test imports this file before any adapter.

export const nativeDatePicker = { open: jest.fn() };
export const nativeDocumentPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
export const nativeHaptics = { trigger: jest.fn() };
export const nativeViewShot = { captureRef: jest.fn() };
export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};
export const nativeLocalize = {
  getCountry: jest.fn(),
  getCurrencies: jest.fn(),
  getLocales: jest.fn(),
  getTimeZone: jest.fn(),
};

/** The contents of the stub file system, as a `Buffer` for each absolute path. */
export const filesByPath = new Map();
const directories = new Set();

const nativeFs = {
  getConstants: () => ({ CachesDirectoryPath: '/caches', DocumentDirectoryPath: '/documents' }),
  exists: async path => filesByPath.has(path),
  mkdir: async path => directories.add(path),
  readFile: async path => readExistingFile(path).toString('base64'),
  async writeFile(path, base64) {
    if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(`ENOENT: the parent directory of ${path} does not exist`);
    }
    filesByPath.set(path, Buffer.from(base64, 'base64'));
  },
  async moveFile(sourcePath, destinationPath) {
    if (filesByPath.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    filesByPath.set(destinationPath, readExistingFile(sourcePath));
    filesByPath.delete(sourcePath);
  },
  readDir: async directory =>
    [...filesByPath.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => ({ path, name: path.slice(directory.length + 1) })),
  async unlink(targetPath) {
    const paths = [...filesByPath.keys()].filter(path => `${path}/`.startsWith(`${targetPath}/`));
    if (paths.length === 0) {
      throw new Error(`ENOENT: ${targetPath}`);
    }
    paths.forEach(path => filesByPath.delete(path));
  },
};

function readExistingFile(path) {
  if (!filesByPath.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return filesByPath.get(path);
}

const nativeModules = {
  ReactNativeFs: nativeFs,
  RNCDatePicker: nativeDatePicker,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNDocumentPicker: nativeDocumentPicker,
  RNHapticFeedback: nativeHaptics,
  RNLocalize: nativeLocalize,
  RNShare: nativeShare,
  RNViewShot: nativeViewShot,
};

/** Call it again after `jest.resetModules`, which discards the registration. */
export function registerNativeModules() {
  Object.assign(require('react-native').NativeModules, nativeModules);
}

registerNativeModules();

beforeEach(() => {
  filesByPath.clear();
  directories.clear();
  const methods = Object.values(nativeModules).flatMap(Object.values);
  methods.filter(jest.isMockFunction).forEach(method => method.mockReset());
});
