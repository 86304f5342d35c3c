const { withAppBuildGradle } = require('expo/config-plugins');

const RULE = `
tasks.matching { it.name ==~ /createBundle.*JsAndAssets/ }.configureEach {
    outputs.upToDateWhen { false }
}
`;

/** Gradle writes API_URL into every build, but would skip the bundling that checks it when no source has changed. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(RULE))
      mod.modResults.contents += RULE;
    return mod;
  });
