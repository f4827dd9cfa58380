const fs = require("node:fs");
const path = require("node:path");
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "expo-sharing-extension";
const MANIFEST_NAME = "PrivacyInfo.xcprivacy";
const SOURCE_PATH = require.resolve("./shareExtension.xcprivacy");

// The xcode package finds this phase by the comment "Resources", which the
// extension's lacks, and would return the app's phase instead.
function findResourcesPhase(project, target) {
  const phasesById = project.hash.project.objects.PBXResourcesBuildPhase;
  return target.buildPhases.map(({ value }) => phasesById[value]).find(Boolean);
}

function addManifestToTarget(project) {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(
    project,
    TARGET_NAME,
  );
  IOSConfig.XcodeUtils.addFileToGroupAndLink({
    filepath: MANIFEST_NAME,
    groupName: TARGET_NAME,
    project,
    targetUuid,
    addFileToProject({ file }) {
      project.addToPbxFileReferenceSection(file);
      project.addToPbxBuildFileSection(file);
      findResourcesPhase(project, target).files.push({
        value: file.uuid,
        comment: `${MANIFEST_NAME} in Resources`,
      });
    },
  });
}

/**
 * The share extension is a separate executable that uses required-reason APIs,
 * and expo-sharing gives it no privacy manifest. Mods run in reverse order, so
 * app.json lists this plugin before "expo-sharing", which creates the target.
 */
module.exports = function withShareExtensionPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const { platformProjectRoot } = modConfig.modRequest;
    addManifestToTarget(modConfig.modResults);
    fs.copyFileSync(
      SOURCE_PATH,
      path.join(platformProjectRoot, TARGET_NAME, MANIFEST_NAME),
    );
    return modConfig;
  });
};
