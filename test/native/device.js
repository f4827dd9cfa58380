import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Platform } from "react-native";
import { createCloudStorageStub } from "../cloudStorageStub";
import { createGoogleSigninStub } from "../googleSigninStub";
import { createSpeechModuleStub } from "../speechModuleStub";
import { createCalendarStub } from "./stubs/calendarStub";
import { createDocumentPickerStub } from "./stubs/documentPickerStub";
import { createFileSystemStub } from "./stubs/fileSystemStub";
import { createLinkingStub } from "./stubs/linkingStub";
import { createNetworkStub } from "./stubs/networkStub";
import { createNotificationsStub } from "./stubs/notificationsStub";
import { createQuickActionsStub } from "./stubs/quickActionsStub";
import { createSharingStub } from "./stubs/sharingStub";
import { createSqliteStub } from "./stubs/sqliteStub";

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
  Object.assign(device, {
    calendar: createCalendarStub(Platform.OS),
    cloudStorage: createCloudStorageStub(),
    documentPicker: createDocumentPickerStub(),
    fileSystem: createFileSystemStub(rootDirectory),
    googleSignin: createGoogleSigninStub(),
    linking: createLinkingStub(),
    network: createNetworkStub(),
    notifications: createNotificationsStub(),
    quickActions: createQuickActionsStub(),
    sharing: createSharingStub(),
    speech: createSpeechModuleStub(),
    sqlite: createSqliteStub(path.join(rootDirectory, "SQLite")),
  });
}

export function tearDownDevice() {
  endNativeProcess();
  fs.rmSync(rootDirectory, { recursive: true });
}
