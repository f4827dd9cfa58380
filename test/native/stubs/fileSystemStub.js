import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** The base of `File` and `Directory`, whose parameters are a URI or an entry, then names. */
class Entry {
  constructor(parent, ...names) {
    this.path = path.join(fileURLToPath(parent.uri ?? parent), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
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

class File extends Entry {
  rename(newName) {
    const newPath = path.join(path.dirname(this.path), newName);
    fs.renameSync(this.path, newPath);
    this.path = newPath;
  }
  open() {
    const bytes = fs.readFileSync(this.path);
    return {
      size: bytes.length,
      offset: 0,
      readBytes(length) {
        const chunk = bytes.subarray(this.offset, this.offset + length);
        this.offset += chunk.length;
        return Uint8Array.from(chunk);
      },
      close() {},
    };
  }
}

class Directory extends Entry {
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(
        (entry) => new (entry.isFile() ? File : Directory)(this, entry.name),
      );
  }
}

/** expo-file-system over real files in `rootDirectory`. */
export function createFileSystemStub(rootDirectory) {
  const cache = new Directory(pathToFileURL(rootDirectory).href, "cache");
  fs.mkdirSync(cache.path);
  return { Directory, File, FileMode: { ReadOnly: "r" }, Paths: { cache } };
}
