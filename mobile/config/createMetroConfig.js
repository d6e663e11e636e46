const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** @param {string} projectRoot The directory of an entry point. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads SQLite as WebAssembly on the web.
  config.resolver.assetExts.push("wasm");
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.runtime[\\/].*/].flat();
  // UTF-8 takes half the bytes of the escapes that the minifier would write for Chinese and Japanese.
  config.transformer.minifierConfig.output.ascii_only = false;
  return withNativeWind(config, {
    input: path.join(__dirname, "../global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
