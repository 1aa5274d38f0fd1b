const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Build output holds tens of thousands of files that Metro would otherwise watch.
config.resolver.blockList = [config.resolver.blockList, /\/(server\/target|\.cache)\//].flat();

module.exports = config;
