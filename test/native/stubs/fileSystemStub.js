import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const FileMode = { ReadOnly: "r", Truncate: "wt" };

/** Like the native handle, it fails after `close`, and needs an existing file. */
function openHandle(stub, filePath, mode) {
  const descriptor = fs.openSync(
    filePath,
    mode === FileMode.ReadOnly ? "r" : "r+",
  );
  if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
  function assertOpen() {
    if (!stub.openHandles.has(handle)) throw new Error("file handle is closed");
  }
  const handle = {
    size: fs.fstatSync(descriptor).size,
    offset: 0,
    readBytes(length) {
      assertOpen();
      const bytes = new Uint8Array(length);
      const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
      handle.offset += count;
      return bytes.subarray(0, count);
    },
    writeBytes(bytes) {
      assertOpen();
      if (stub.isDiskFull) throw new Error("No space left on device");
      handle.offset += fs.writeSync(
        descriptor,
        bytes,
        0,
        bytes.length,
        handle.offset,
      );
    },
    close() {
      if (stub.openHandles.delete(handle)) fs.closeSync(descriptor);
    },
  };
  stub.openHandles.add(handle);
  return handle;
}

/** The base of `File` and `Directory`, whose parameters are a URI or an entry, then names. */
class Entry {
  constructor(parent, ...names) {
    const parentUri = parent.uri ?? parent;
    this.uri = parentUri.startsWith("content://")
      ? parentUri
      : pathToFileURL(path.join(fileURLToPath(parentUri), ...names)).href;
  }
  /** Throws for a content:// URI, which therefore can only be copied. */
  get path() {
    return fileURLToPath(this.uri);
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

function createEntryClasses(stub) {
  class File extends Entry {
    create() {
      fs.writeFileSync(this.path, "", { flag: "wx" });
    }
    rename(newName) {
      const destination = new File(
        pathToFileURL(path.dirname(this.path)).href,
        newName,
      );
      fs.renameSync(this.path, destination.path);
      this.uri = destination.uri;
    }
    async move(destination) {
      fs.renameSync(this.path, destination.path);
      this.uri = destination.uri;
    }
    async copy(destination) {
      if (stub.isDiskFull) throw new Error("No space left on device");
      const content =
        stub.documents.get(this.uri) ?? fs.readFileSync(this.path);
      fs.writeFileSync(destination.path, content, { flag: "wx" });
    }
    open(mode) {
      return openHandle(stub, this.path, mode);
    }
  }

  class Directory extends Entry {
    create({ intermediates = false } = {}) {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      fs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map(
          (entry) => new (entry.isFile() ? File : Directory)(this, entry.name),
        );
    }
  }

  return { Directory, File };
}

/**
 * expo-file-system over real files in `rootDirectory`. `documents` maps each
 * content:// URI of another app to its content.
 */
export function createFileSystemStub(rootDirectory) {
  const cachePath = path.join(rootDirectory, "cache");
  const temporaryPath = path.join(rootDirectory, "tmp");
  for (const directory of [cachePath, temporaryPath]) fs.mkdirSync(directory);
  const stub = {
    documents: new Map(),
    isDiskFull: false,
    openHandles: new Set(),
    temporaryPath,
    /** The names of the files in the cache and temporary directories, at any depth. */
    listTemporaryFiles: () =>
      [cachePath, temporaryPath]
        .flatMap((directory) =>
          fs.readdirSync(directory, { recursive: true, withFileTypes: true }),
        )
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name),
    endProcess() {
      for (const handle of stub.openHandles) handle.close();
    },
  };
  const { Directory, File } = createEntryClasses(stub);
  const cache = new Directory(pathToFileURL(cachePath).href);
  return Object.assign(stub, { Directory, File, FileMode, Paths: { cache } });
}
