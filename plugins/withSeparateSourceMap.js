const { withXcodeProject } = require('expo/config-plugins');

/**
 * Hermes leaves its debugging data inside the bytecode unless React Native's build script is given a SOURCEMAP_FILE.
 * The file must lie outside the build folder, where that script deletes a map of the same name.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return mod;
  });
