import {
  getRecordFileName,
  serializeRecord,
} from "../../domain/sync/recordFile";
import { createDriveClient } from "./createDriveClient";
import { listAllFiles, listChangedFiles } from "./listDriveFiles";

// A multipart delimiter starts with a line break, which serialized JSON never contains,
// so a fixed boundary cannot collide with a record's text.
const BOUNDARY = "lowtide-record-boundary";

const getFilePath = (fileId) => `/drive/v3/files/${encodeURIComponent(fileId)}`;

function createUploadRequest(record) {
  const metadata = {
    name: getRecordFileName(record),
    parents: ["appDataFolder"],
  };
  const parts = [JSON.stringify(metadata), serializeRecord(record)].map(
    (json) =>
      `--${BOUNDARY}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${json}\r\n`,
  );
  return {
    method: "POST",
    path: "/upload/drive/v3/files",
    query: { uploadType: "multipart", fields: "id" },
    headers: { "Content-Type": `multipart/related; boundary=${BOUNDARY}` },
    body: `${parts.join("")}--${BOUNDARY}--`,
  };
}

/** Returns null unless `cursor`, "ACCOUNT_ID:PAGE_TOKEN", belongs to `accountId`. */
function parsePageToken(cursor, accountId) {
  const prefix = `${accountId}:`;
  return cursor?.startsWith(prefix) ? cursor.slice(prefix.length) : null;
}

/** The `SyncStore` for Google Drive. `clientOptions` go to `createDriveClient`. */
export function createDriveStore({ tokenProvider, ...clientOptions }) {
  const client = createDriveClient({ tokenProvider, ...clientOptions });
  let wasUploadRefused = false;

  async function getAccount() {
    const { accountId, email } = await tokenProvider.getCredentials();
    // The user can change the account during a batch, after the account check.
    client.bindAccount(accountId);
    return { id: accountId, displayName: email };
  }

  return {
    serviceName: "Google Drive",
    connect: tokenProvider.signIn,
    getAccount,
    // A Google account already has an id.
    registerAccount: getAccount,
    isListingReliable: async () => true,

    async getStatus() {
      if (!tokenProvider.isSignedIn()) return "signedOut";
      return wasUploadRefused ? "full" : "ok";
    },

    async listFiles(cursor) {
      const { accountId } = await tokenProvider.getCredentials();
      const startPageToken = parsePageToken(cursor, accountId);
      const changes = startPageToken
        ? await listChangedFiles(client, startPageToken)
        : null;
      const { pageToken, ...listing } = changes ?? (await listAllFiles(client));
      return { ...listing, cursor: `${accountId}:${pageToken}` };
    },

    async readFile(fileId) {
      const text = await client.requestText({
        path: getFilePath(fileId),
        query: { alt: "media" },
        ignoredStatuses: [404],
      });
      return text === null ? null : { text, isUploaded: true };
    },

    async putRecord(record) {
      try {
        const { id } = await client.requestJson(createUploadRequest(record));
        wasUploadRefused = false;
        return { fileId: id, isUploaded: true };
      } catch (error) {
        if (error.reason === "full") wasUploadRefused = true;
        throw error;
      }
    },

    isUploaded: async () => true,

    async deleteFile(fileId) {
      await client.requestText({
        method: "DELETE",
        path: getFilePath(fileId),
        ignoredStatuses: [404],
      });
    },
  };
}
