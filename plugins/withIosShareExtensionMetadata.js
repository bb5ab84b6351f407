const fs = require('node:fs');
const path = require('node:path');

const { withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'expo-sharing-extension';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';
const DISPLAY_NAME_PATTERN = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

function setDisplayName(iosDirectory, displayName) {
  const plistPath = path.join(iosDirectory, TARGET_NAME, 'Info.plist');
  const plist = fs.readFileSync(plistPath, 'utf8');
  fs.writeFileSync(plistPath, plist.replace(DISPLAY_NAME_PATTERN, displayName));
}

function addPrivacyManifest(project) {
  const { PBXBuildFile, PBXNativeTarget, PBXResourcesBuildPhase } =
    project.hash.project.objects;
  const target = Object.values(PBXNativeTarget).find(({ name }) => name === TARGET_NAME);
  const resourcesPhase = target.buildPhases
    .map(({ value }) => PBXResourcesBuildPhase[value])
    .find(Boolean);
  const comment = `${MANIFEST_NAME} in Resources`;
  if (resourcesPhase.files.some((file) => file.comment === comment)) {
    return;
  }
  const appBuildFile = Object.values(PBXBuildFile).find(
    (buildFile) => buildFile.fileRef_comment === MANIFEST_NAME
  );
  const uuid = project.generateUuid();
  PBXBuildFile[uuid] = { ...appBuildFile };
  PBXBuildFile[`${uuid}_comment`] = comment;
  resourcesPhase.files.push({ value: uuid, comment });
}

/**
 * Gives expo-sharing's extension the app's display name, in place of its target name, and
 * the app's privacy manifest, which it needs because it writes to UserDefaults.
 * List this plugin before expo-sharing: mods run in reverse order.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosShareExtensionMetadata(config) {
  return withXcodeProject(config, (modConfig) => {
    setDisplayName(modConfig.modRequest.platformProjectRoot, modConfig.name);
    addPrivacyManifest(modConfig.modResults);
    return modConfig;
  });
};
