const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('lodash');

// Tools create and delete files here while Metro is watching.
const outputDirectories = new RegExp(`^${escapeRegExp(__dirname)}/(build|test-results)/`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: outputDirectories },
});
