import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Platform } from "react-native";
import { createCloudStorageStub } from "../cloudStorageStub";
import { createGoogleSigninStub } from "../googleSigninStub";
import { createCalendarStub } from "./stubs/calendarStub";
import { createDocumentPickerStub } from "./stubs/documentPickerStub";
import { createFileSystemStub } from "./stubs/fileSystemStub";
import { createIntentLauncherStub } from "./stubs/intentLauncherStub";
import { createKeepAwakeStub } from "./stubs/keepAwakeStub";
import { createLinkingStub } from "./stubs/linkingStub";
import { createNetworkStub } from "./stubs/networkStub";
import { createNotificationsStub } from "./stubs/notificationsStub";
import { createQuickActionsStub } from "./stubs/quickActionsStub";
import { createSharingStub } from "./stubs/sharingStub";
import { createSpeechStub } from "./stubs/speechStub";
import { createSqliteStub } from "./stubs/sqliteStub";

const SYSTEM_VERSIONS = { android: 34, ios: "26.0" };

/**
 * The stub of each native module, new for each test. A stub keeps its state across
 * a restart, except for what its optional `endProcess()` clears.
 */
export const device = {};

let rootDirectory;

export function endNativeProcess() {
  for (const stub of Object.values(device)) stub.endProcess?.();
}

export function setUpDevice() {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-device-"));
  jest
    .spyOn(Platform, "Version", "get")
    .mockReturnValue(SYSTEM_VERSIONS[Platform.OS]);
  const linking = createLinkingStub();
  const fileSystem = createFileSystemStub(rootDirectory);
  Object.assign(device, {
    calendar: createCalendarStub(Platform.OS),
    cloudStorage: createCloudStorageStub(),
    documentPicker: createDocumentPickerStub(Platform.OS, fileSystem),
    fileSystem,
    googleSignin: createGoogleSigninStub(),
    intentLauncher: createIntentLauncherStub(),
    keepAwake: createKeepAwakeStub(),
    linking,
    network: createNetworkStub(),
    notifications: createNotificationsStub(Platform.OS),
    quickActions: createQuickActionsStub(),
    sharing: createSharingStub(linking),
    speech: createSpeechStub(Platform.OS),
    sqlite: createSqliteStub(path.join(rootDirectory, "SQLite")),
  });
}

export function tearDownDevice() {
  endNativeProcess();
  fs.rmSync(rootDirectory, { recursive: true });
}
