import fs from "node:fs";
import path from "node:path";

const SPEECH_ANDROID_DIRECTORY =
  "expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition";

function readInstalledSource(relativePath) {
  return fs.readFileSync(
    path.join(__dirname, "../../node_modules", relativePath),
    "utf8",
  );
}

test("iOS refuses a recognizer that would send speech to a server", () => {
  expect(
    readInstalledSource(
      "expo-speech-recognition/ios/ExpoSpeechRecognizer.swift",
    ),
  ).toContain(
    "recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition",
  );
});

test("Android creates no audio file unless asked to persist one", () => {
  const source = readInstalledSource(
    `${SPEECH_ANDROID_DIRECTORY}/ExpoAudioRecorder.kt`,
  );

  expect(source).toContain(
    "outputFilePath?.let { FileOutputStream(tempPcmFile) }",
  );
  expect(source).not.toContain("createNewFile");
});

test("Android logs no transcript", () => {
  expect(
    readInstalledSource(`${SPEECH_ANDROID_DIRECTORY}/ExpoSpeechService.kt`),
  ).not.toContain('Log.d("ExpoSpeechService", message)');
});

test.each([
  'stat["isDownloaded"] = values.ubiquitousItemDownloadingStatus',
  'stat["isUploaded"] = values.ubiquitousItemIsUploaded',
  'stat["isOverQuota"] = values.ubiquitousItemUploadingError',
])("iCloud's statFile sets %s", (statement) => {
  expect(
    readInstalledSource(
      "react-native-cloud-storage/ios/CloudStorageCloudKit.swift",
    ),
  ).toContain(statement);
});

test("FlashList estimates no negative row height", () => {
  expect(
    readInstalledSource("@shopify/flash-list/dist/utils/AverageWindow.js"),
  ).toContain("Math.max(0, this.currentAverage)");
});
