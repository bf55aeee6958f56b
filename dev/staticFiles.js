const path = require('node:path');

const FONT_WEIGHTS = ['Regular', 'SemiBold', 'Bold', 'ExtraBold'];

/** The files that the preview page needs beside its bundle, by URL path. */
const FILE_PATHS = {
  '/': 'dev/index.html',
  '/sql-wasm.wasm': 'node_modules/sql.js/dist/sql-wasm-browser.wasm',
  '/fonts/Ionicons.ttf': 'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  ...Object.fromEntries(
    FONT_WEIGHTS.map(weight => [`/fonts/Inter-${weight}.ttf`, `assets/fonts/Inter-${weight}.ttf`]),
  ),
};

const MIME_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function findStaticFile(url) {
  const filePath = FILE_PATHS[url.split('?')[0]];
  return (
    filePath && {
      path: path.resolve(__dirname, '..', filePath),
      mimeType: MIME_TYPES[path.extname(filePath)],
    }
  );
}

module.exports = { findStaticFile };
