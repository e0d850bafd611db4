const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's QR decoder is served by us, not by a CDN.
config.resolver.assetExts.push('wasm');
// Arabic would otherwise be written as escapes, at six bytes a letter.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
