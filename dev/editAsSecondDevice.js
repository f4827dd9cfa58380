import { appendVersion } from "../src/domain/sync/fieldVersions";
import { parseRecord } from "../src/domain/sync/recordSchema";

/** Adds a line to the most recently changed note in the fake `cloud`, as another device would. */
export function editAsSecondDevice(cloud, line = "Added on the other phone") {
  const [note] = cloud
    .listTexts()
    .map((text) => parseRecord(text).record)
    .filter(
      (record) => record?.type === "note" && record.data.deletedAt === null,
    )
    .sort((left, right) => right.updatedAt - left.updatedAt);
  if (!note) return;
  const updatedAt = Math.max(Date.now(), note.updatedAt + 1);
  const versions = appendVersion(
    note.data.fieldVersions.body,
    "second-device",
    updatedAt,
  );
  cloud.addFile(
    JSON.stringify({
      ...note,
      updatedAt,
      data: {
        ...note.data,
        body: `${note.data.body}\n${line}`,
        fieldVersions: { ...note.data.fieldVersions, body: versions },
      },
    }),
  );
}
