const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/**
 * Sets SOURCEMAP_FILE for the app's release build. React Native's build phase then writes
 * Hermes's debug information to that file, and not into the bytecode that users download.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [, target] = IOSConfig.Target.findFirstNativeTarget(project);
    const [, release] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
      project,
      {
        configurationListId: target.buildConfigurationList,
        buildConfiguration: 'Release',
      }
    );
    release.buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    return modConfig;
  });
};
