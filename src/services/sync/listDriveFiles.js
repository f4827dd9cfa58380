import { SyncStoreError } from "../../domain/sync/SyncStoreError";

const LIST_QUERY = { spaces: "appDataFolder", pageSize: "1000" };
const INVALID_PAGE_TOKEN_STATUSES = [400, 404, 410];

// Drive sends `size` as a decimal string.
function describeFile(fileId, size) {
  return { fileId, size: size === undefined ? null : Number(size) };
}

/** Lists every file. `pageToken` is where the change feed continues. */
export async function listAllFiles(client) {
  // Requested first, so that the feed includes a file added during the listing.
  const { startPageToken } = await client.requestJson({
    path: "/drive/v3/changes/startPageToken",
  });
  const fileById = new Map();
  let pageToken;
  do {
    const page = await client.requestJson({
      path: "/drive/v3/files",
      query: {
        ...LIST_QUERY,
        fields: "nextPageToken,incompleteSearch,files(id,size)",
        ...(pageToken && { pageToken }),
      },
    });
    if (page.incompleteSearch)
      throw new SyncStoreError(
        "unreachable",
        "Drive listing has incompleteSearch set",
      );
    for (const { id, size } of page.files ?? [])
      fileById.set(id, describeFile(id, size));
    pageToken = page.nextPageToken;
  } while (pageToken);
  return {
    files: [...fileById.values()],
    removedFileIds: [],
    isSnapshot: true,
    pageToken: startPageToken,
  };
}

/** Lists the changes since `startPageToken`, or returns null if Drive rejects it. */
export async function listChangedFiles(client, startPageToken) {
  const latestChangeByFileId = new Map();
  let page = { nextPageToken: startPageToken };
  while (page.nextPageToken) {
    page = await client.requestJson({
      path: "/drive/v3/changes",
      query: {
        ...LIST_QUERY,
        fields:
          "nextPageToken,newStartPageToken,changes(fileId,removed,file(size))",
        pageToken: page.nextPageToken,
      },
      ignoredStatuses: INVALID_PAGE_TOKEN_STATUSES,
    });
    if (page === null) return null;
    for (const change of page.changes ?? [])
      latestChangeByFileId.set(change.fileId, change);
  }
  // A change to a shared drive has no `fileId`.
  const changes = [...latestChangeByFileId.values()].filter(
    (change) => change.fileId,
  );
  return {
    files: changes
      .filter((change) => !change.removed)
      .map((change) => describeFile(change.fileId, change.file?.size)),
    removedFileIds: changes
      .filter((change) => change.removed)
      .map((change) => change.fileId),
    isSnapshot: false,
    pageToken: page.newStartPageToken,
  };
}
