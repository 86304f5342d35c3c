// The preset adds React Compiler, which app.config.ts switches on.
module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  // A preset, because the plugin rewrites its options at every file and Jest's cache key holds a plugin's options.
  const worklets = () => ({
    // A browser has no UI thread, so it needs no copy of each worklet's source.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: web }]],
  });
  return {
    presets: [
      ['babel-preset-expo', { worklets: false, reanimated: false }],
      worklets,
    ],
  };
};
