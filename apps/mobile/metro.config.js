const { tmpdir, userInfo } = require('node:os');
const { join } = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines these settings into a module that Metro would otherwise take from its cache.
config.cacheVersion = JSON.stringify(
  getConfig(__dirname, { skipPlugins: true }).exp.extra,
);

// The default folder is shared by all users of a machine, and only the first can write to it.
const CacheStore = config.cacheStores[0].constructor;
config.cacheStores = [
  new CacheStore({ root: join(tmpdir(), `yvo-metro-${userInfo().uid}`) }),
];

// The browser's QR reader.
config.resolver.assetExts.push('wasm');

module.exports = config;
