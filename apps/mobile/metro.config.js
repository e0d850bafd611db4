const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's QR decoder is served by us, not by a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
