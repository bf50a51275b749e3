const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The Python environment and the preview's output are large and hold nothing to bundle.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/](\.venv|data)[\\/]/,
  /[\\/]dev[\\/]preview[\\/]dist[\\/]/,
];

module.exports = config;
