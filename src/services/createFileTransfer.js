import { openFileReader } from "./openFileReader";

// Holds one directory for each transfer, named `<creation time>-<sequence number>`.
const ROOT_DIRECTORY_NAME = "transfers";
// Version 1.0 left its picked and shared files in these cache directories.
const LEGACY_DIRECTORY_NAMES = ["DocumentPicker", "Download"];

/**
 * The `fileTransfer` service. `fileSystem`, `sharing` and `documentPicker` are
 * the Expo modules, and `platform` is "ios" or "android".
 */
export function createFileTransfer({
  fileSystem,
  sharing,
  documentPicker,
  platform,
}) {
  const { Directory, File, FileMode, Paths } = fileSystem;
  const activeNames = new Set();
  let transferCount = 0;

  function deleteDirectory(...names) {
    const directory = new Directory(Paths.cache, ...names);
    if (directory.exists) directory.delete();
  }

  /** `deleteTemporaryFiles` skips the result's directory until `release` or `discard`. */
  function createTemporaryFile(fileName) {
    transferCount += 1;
    const name = `${Date.now()}-${transferCount}`;
    const directory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME, name);
    directory.create({ intermediates: true });
    activeNames.add(name);
    return {
      file: new File(directory, fileName),
      release: () => activeNames.delete(name),
      discard() {
        activeNames.delete(name);
        deleteDirectory(ROOT_DIRECTORY_NAME, name);
      },
    };
  }

  async function createPickedFile({ name, size, uri, lastModified }) {
    const { file, discard } = createTemporaryFile("picked");
    // iOS returns a copy that the app owns. Android returns the user's original
    // as a content:// URI, whose handle the garbage collector can close.
    const isCopy = platform === "ios";
    if (isCopy) await new File(uri).move(file);
    let reader = null;
    return {
      name,
      size: size ?? null,
      modifiedAt: lastModified ?? null,
      async openReader() {
        if (!isCopy) await new File(uri).copy(file);
        reader = openFileReader(file, fileSystem);
        return reader;
      },
      discard() {
        reader?.close();
        reader = null;
        discard();
      },
    };
  }

  return {
    /**
     * Creates an empty file. After the last `writeBytes`, call either `share` or
     * `discard`. `share` resolves when the sheet closes, cancelled or not, and
     * keeps the file, because the receiving app may still be reading it.
     */
    createExportFile({ name, mimeType }) {
      const { file, release, discard } = createTemporaryFile(name);
      file.create();
      const handle = file.open(FileMode.Truncate);
      return {
        writeBytes: (bytes) => handle.writeBytes(bytes),
        async share() {
          try {
            handle.close();
            await sharing.shareAsync(file.uri, { mimeType });
            release();
          } catch (error) {
            discard();
            throw error;
          }
        },
        discard() {
          handle.close();
          discard();
        },
      };
    },

    /**
     * Resolves to a `{ name, size, modifiedAt, openReader, discard }` for each file,
     * and to none when the user cancels. `size` and `modifiedAt` can be null.
     * `discard` closes the reader and deletes the app's copy.
     */
    async pickFiles() {
      const { canceled, assets } = await documentPicker.getDocumentAsync({
        // Android providers report JSON, Markdown and zip files under several MIME types.
        type: "*/*",
        multiple: true,
        // Android would copy on its main thread, before the size is checked.
        copyToCacheDirectory: false,
      });
      return canceled ? [] : Promise.all(assets.map(createPickedFile));
    },

    /** Deletes the files that are not in use and are at least `minAgeMs` old. */
    async deleteTemporaryFiles(minAgeMs) {
      for (const name of LEGACY_DIRECTORY_NAMES) deleteDirectory(name);
      const root = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
      if (!root.exists) return;
      for (const directory of root.list()) {
        // The absolute value covers a clock that has been set back.
        const ageMs = Math.abs(Date.now() - parseInt(directory.name, 10));
        if (ageMs >= minAgeMs && !activeNames.has(directory.name))
          directory.delete();
      }
    },
  };
}
