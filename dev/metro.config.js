const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const release = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = release.transformer.getTransformOptions;
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push("wasm");
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
