const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's address is written into the code, so a cached file would keep the last build's.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
