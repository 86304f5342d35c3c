// The preset adds React Compiler (switched on in app.config.ts) and the worklets plugin.
module.exports = { presets: ['babel-preset-expo'] };
