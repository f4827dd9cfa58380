import { IOSConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import appJson from "../../app.json";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const TARGET_NAME = "expo-sharing-extension";
const MANIFEST_NAME = "PrivacyInfo.xcprivacy";

// Apple's required-reason APIs, by the category that declares them.
const API_PATTERNS = {
  UserDefaults: /UserDefaults/,
  FileTimestamp: /creationDate|[mM]odificationDate/,
  DiskSpace: /volume\w+Capacity|systemFreeSize|systemSize/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
};

let projectDirectory;

function generateProject() {
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "-p", "ios", "--no-install"],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: "pipe",
    },
  );
}

function listResourceNames(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [, target] = IOSConfig.Target.findNativeTargetByName(
    project,
    targetName,
  );
  const phasesById = project.hash.project.objects.PBXResourcesBuildPhase;
  return target.buildPhases
    .flatMap(({ value }) => phasesById[value]?.files ?? [])
    .map(({ comment }) => comment.replace(" in Resources", ""));
}

function readExtensionSources() {
  return ["plugin/template-files/ios", "ios/shared"]
    .map((name) => path.join(ROOT_DIRECTORY, "node_modules/expo-sharing", name))
    .flatMap((directory) =>
      fs.readdirSync(directory).map((name) => path.join(directory, name)),
    )
    .map((filePath) => fs.readFileSync(filePath, "utf8"))
    .join("\n");
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-"));
  for (const name of ["app.json", "package.json"])
    fs.copyFileSync(
      path.join(ROOT_DIRECTORY, name),
      path.join(projectDirectory, name),
    );
  for (const name of ["assets", "node_modules", "plugins"])
    fs.symlinkSync(
      path.join(ROOT_DIRECTORY, name),
      path.join(projectDirectory, name),
      "junction",
    );
  generateProject();
}, 300000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test.each([TARGET_NAME, appJson.expo.name])(
  "the target %s bundles one privacy manifest",
  (targetName) => {
    expect(
      listResourceNames(targetName).filter((name) => name === MANIFEST_NAME),
    ).toHaveLength(1);
  },
);

test("the extension's manifest declares the APIs that its source uses", () => {
  const sources = readExtensionSources();
  const usedCategories = Object.keys(API_PATTERNS).filter((category) =>
    API_PATTERNS[category].test(sources),
  );
  const manifest = fs.readFileSync(
    path.join(projectDirectory, "ios", TARGET_NAME, MANIFEST_NAME),
    "utf8",
  );

  expect(manifest.match(/(?<=NSPrivacyAccessedAPICategory)\w+/g)).toEqual(
    usedCategories,
  );
});
