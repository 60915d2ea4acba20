const path = require('node:path');
const createMetroConfig = require('../metro-base-config');

const config = createMetroConfig(__dirname);
// Expo watches only this workspace and node_modules, so edits to the app itself would not reload.
config.watchFolders.push(...['src', 'assets', 'pdf-engine'].map((name) => path.join(__dirname, '..', name)));

module.exports = config;
