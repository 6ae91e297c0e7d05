const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const previewDirectory = path.dirname(require.resolve('./package.json'));
const repositoryDirectory = path.dirname(previewDirectory);
const config = getDefaultConfig(previewDirectory);

config.watchFolders = ['node_modules', 'src', 'assets'].map((name) => path.join(repositoryDirectory, name));

// expo-sqlite runs in a browser as WebAssembly, in a worker.
config.resolver.assetExts.push('wasm');

// The worker's URL is /../node_modules/..., from which the browser drops the "..". Metro also serves each
// watch folder by index: 0 is previewDirectory and 1 is node_modules.
const rewriteExpoUrl = config.server.rewriteRequestUrl;
config.server.rewriteRequestUrl = (url) =>
  rewriteExpoUrl(url).replace(/^((?:https?:\/\/[^/]+)?)\/node_modules\//, '$1/[metro-watchFolders]/1/');

module.exports = config;
