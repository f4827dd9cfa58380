const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const appConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions =
  appConfig.transformer.getTransformOptions;

// The app's source is outside this project root.
config.watchFolders = [path.resolve(__dirname, "..")];

// expo-sqlite, which serves Expo Go, imports a wasm file in a browser bundle.
config.resolver.assetExts.push("wasm");

module.exports = config;
