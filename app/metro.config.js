const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const source = path.join(__dirname, 'src');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Not the whole workspace: its data folder may hold thousands of photos.
  watchFolders: ['core', 'node_modules'].map(folder => path.join(__dirname, '..', folder)),
  // A debug build asks for each `import()` by its path, which cannot lead out of this folder to core.
  server: {rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false')},
  // Metro's cache is shared by every checkout on a machine, yet `import()` compiles to an absolute path.
  cacheVersion: __dirname,
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.startsWith('@/') ? path.join(source, name.slice(2)) : name,
        platform,
      ),
  },
});

module.exports = withNativeWind(config, {
  input: path.join(source, 'theme/global.css'),
  // The default of 14 would make everything smaller than in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
