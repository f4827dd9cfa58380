import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

// This compares text only. The Swift and Kotlin patches need a device to run.
test.each(fs.readdirSync(path.join(ROOT_DIRECTORY, "patches")))(
  "%s is applied to node_modules",
  (fileName) => {
    const { status, stderr } = spawnSync(
      "git",
      ["apply", "--reverse", "--check", `patches/${fileName}`],
      { cwd: ROOT_DIRECTORY, encoding: "utf8" },
    );

    expect({ status, stderr }).toEqual({ status: 0, stderr: "" });
  },
);
