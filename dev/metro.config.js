// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require("promise.withresolvers/auto");
const { getDefaultConfig } = require("expo/metro-config");

// biome-ignore lint/correctness/noGlobalDirnameFilename: Metro loads this file as CommonJS.
const config = getDefaultConfig(__dirname);

// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
