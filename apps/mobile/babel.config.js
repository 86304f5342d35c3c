// The preset adds React Compiler, which app.config.ts switches on.
module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // A browser has no UI thread, so it needs no copy of each worklet's source.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: web }]],
  };
};
