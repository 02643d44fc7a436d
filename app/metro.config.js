const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Metro's default is a single worker on two cores, which doubles the time of an uncached build.
config.maxWorkers = Math.max(config.maxWorkers, 2);
// Skips Metro's renaming of module parameters, which takes 15 % of an uncached build. The minifier renames them anyway.
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
