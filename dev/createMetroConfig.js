const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Expo watches the workspaces only, and would miss every edit to src/ and components/. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
