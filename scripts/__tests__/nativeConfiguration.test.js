import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const ICLOUD_CONTAINER = "iCloud.app.lowtide.notes";

// Gradle downloads the libraries that request these, so no manifest in
// node_modules lists them.
const TRANSITIVE_PERMISSIONS = [
  // firebase-messaging, through expo-notifications
  "com.google.android.c2dm.permission.RECEIVE",
  // installreferrer, through expo-application
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // ShortcutBadger, through expo-notifications
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function runExpoCommand(executable, commandArguments) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...commandArguments, "--json"],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1" } },
  );
  return JSON.parse(output);
}

function listLinkedPackageDirectories(platform) {
  const runAutolinking = (command) =>
    runExpoCommand("autolinking", [command, "--platform", platform]);
  const expoModules = runAutolinking("search");
  const { dependencies } = runAutolinking("react-native-config");
  return [
    path.join(ROOT_DIRECTORY, "node_modules/react-native"),
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ];
}

/** Returns the first group of each `pattern` match in files named `*suffix`. */
function searchLinkedPackages(platform, suffix, pattern) {
  return listLinkedPackageDirectories(platform).flatMap((directory) =>
    fs
      .readdirSync(directory, { recursive: true })
      .filter((relativePath) => relativePath.endsWith(suffix))
      .map((relativePath) => path.join(directory, relativePath))
      .flatMap((file) => [...fs.readFileSync(file, "utf8").matchAll(pattern)])
      .map((match) => match[1]),
  );
}

const config = runExpoCommand("cli", ["config", "--type", "introspect"]);

describe("iOS", () => {
  const { entitlements, infoPlist, privacyManifests } = config.ios;

  test("has usage strings for the calendar and dictation only", () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    const calendarUsage =
      "Lowtide shows your upcoming events in its planner, and adds your own events if you ask it to.";

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCalendarsFullAccessUsageDescription: calendarUsage,
      NSCalendarsUsageDescription: calendarUsage,
      NSMicrophoneUsageDescription:
        "Lowtide listens only while you dictate. Audio is never stored and never leaves this phone.",
      NSSpeechRecognitionUsageDescription:
        "Lowtide turns your speech into text on this phone. Nothing is sent to a server.",
    });
  });

  test("is entitled to the iCloud container and the App Group only", () => {
    expect(entitlements).toEqual({
      "com.apple.developer.icloud-container-environment": "Production",
      "com.apple.developer.icloud-container-identifiers": [ICLOUD_CONTAINER],
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.ubiquity-container-identifiers": [ICLOUD_CONTAINER],
      "com.apple.security.application-groups": ["group.app.lowtide.notes"],
    });
  });

  test("keeps the iCloud container's document scope private", () => {
    expect(infoPlist).not.toHaveProperty("NSUbiquitousContainers");
  });

  test("adopts the scene life cycle, which iOS 27 requires", () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication,
    ).toMatchObject([{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }]);
  });

  test("disables right-to-left layout", () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test("has no background mode", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("requires TLS outside the local network", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("declares no non-exempt encryption", () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test("declares no tracking or collected data", () => {
    expect(privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("declares the required-reason codes of the linked libraries", () => {
    const libraryReasons = searchLinkedPackages(
      "ios",
      "PrivacyInfo.xcprivacy",
      /<string>(\w{4}\.\d)<\/string>/g,
    );
    // expo-sharing reads the App Group's UserDefaults, but has no manifest.
    const appGroupReason = "1C8F.1";
    const declaredReasons = privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    expect(new Set(declaredReasons)).toEqual(
      new Set([...libraryReasons, appGroupReason]),
    );
  });
});

describe("Android", () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const getName = (element) => element.$["android:name"];
  const blockedPermissions = manifest["uses-permission"]
    .filter((element) => element.$["tools:node"] === "remove")
    .map(getName);

  test("requests only the permissions in use, libraries included", () => {
    const libraryPermissions = searchLinkedPackages(
      "android",
      path.normalize("src/main/AndroidManifest.xml"),
      /<uses-permission[^>]*android:name="([^"]+)"/g,
    );
    const requestedPermissions = [
      ...manifest["uses-permission"].map(getName),
      ...libraryPermissions,
    ].filter((permission) => !blockedPermissions.includes(permission));

    expect([...new Set(requestedPermissions)].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.READ_CALENDAR",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.RECORD_AUDIO",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
      "android.permission.WRITE_CALENDAR",
    ]);
  });

  test("blocks the unused permissions of the template and libraries", () => {
    expect(new Set(blockedPermissions)).toEqual(
      new Set([
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        ...TRANSITIVE_PERMISSIONS,
      ]),
    );
  });

  test("disables right-to-left layout", () => {
    expect(manifest.application[0].$["android:supportsRtl"]).toBe("false");
  });

  test("builds each patched module from source, not from its prebuilt archive", () => {
    const prebuiltPackages = fs
      .readdirSync(path.join(ROOT_DIRECTORY, "patches"))
      .map((fileName) => fileName.split("+").slice(0, -1).join("/"))
      .filter((name) =>
        fs.existsSync(
          path.join(ROOT_DIRECTORY, "node_modules", name, "local-maven-repo"),
        ),
      );
    const { configuration } = runExpoCommand("autolinking", [
      "resolve",
      "--platform",
      "android",
    ]);

    expect(configuration.buildFromSource).toEqual(prebuiltPackages);
  });

  test("has no Firebase metadata", () => {
    const metadataNames = manifest.application[0]["meta-data"].map(getName);

    expect(metadataNames).not.toContainEqual(
      expect.stringContaining("firebase"),
    );
  });
});
