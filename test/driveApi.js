const DEFAULT_PAGE_SIZE = 100;

export function createErrorResponse(status, reason) {
  const errors = [{ domain: "global", reason, message: reason }];
  return { status, body: { error: { code: status, message: reason, errors } } };
}

function parseMultipartBody(contentType, body) {
  const boundary = contentType?.match(
    /^multipart\/related; boundary=(.+)/,
  )?.[1];
  const sections = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (sections.at(-1).trim() !== "--") return [];
  return sections
    .slice(1, -1)
    .map((section) => section.slice(section.indexOf("\r\n\r\n") + 4));
}

/** Omits the top-level properties that the `fields` parameter does not name. */
function selectFields(body, query) {
  const names = query.get("fields")?.split(/[,()]/) ?? Object.keys(body);
  return Object.fromEntries(
    Object.entries(body).filter(([name]) => names.includes(name)),
  );
}

/** One account's `appDataFolder` and the Drive v3 endpoints that reach it. */
export function createDriveApi(
  accountId,
  { maxPageSize = 1000, hasEmptyPages = false },
) {
  const fileById = new Map();
  // Append-only, so that a page token is an index into it.
  const changedFileIds = [];

  const account = {
    isFull: false,
    listFiles: () => [...fileById.values()],
    addFile(name, text) {
      const id = `${accountId}-file-${changedFileIds.length + 1}`;
      fileById.set(id, { id, name, text });
      changedFileIds.push(id);
      return id;
    },
    deleteFile(id) {
      if (fileById.delete(id)) changedFileIds.push(id);
    },
  };

  function getMetadata(id, query) {
    const { name, text } = fileById.get(id);
    const hasSize = query.get("fields")?.includes("size");
    const size = hasSize ? String(Buffer.byteLength(text)) : undefined;
    return { id, name, size };
  }

  /** A page token is an index, with the suffix "+" after an empty page. */
  function getPage(query) {
    const token = query.get("pageToken") ?? "0";
    const start = Number.parseInt(token, 10);
    if (!(start <= changedFileIds.length)) return null;
    const isAppData = query.get("spaces") === "appDataFolder";
    if (!isAppData || start === changedFileIds.length) return { ids: [] };
    if (hasEmptyPages && !token.endsWith("+"))
      return { ids: [], nextPageToken: `${start}+` };
    const pageSize = Number(query.get("pageSize") ?? DEFAULT_PAGE_SIZE);
    const end = start + Math.min(pageSize, maxPageSize);
    return {
      ids: changedFileIds.slice(start, end),
      nextPageToken: end < changedFileIds.length ? String(end) : undefined,
    };
  }

  function getFilesPage({ ids, nextPageToken }, query) {
    const files = ids
      .filter((id) => fileById.has(id))
      .map((id) => getMetadata(id, query));
    return { files, nextPageToken };
  }

  function getChangesPage({ ids, nextPageToken }, query) {
    const changes = ids.map((fileId) =>
      fileById.has(fileId)
        ? { fileId, removed: false, file: getMetadata(fileId, query) }
        : { fileId, removed: true },
    );
    return nextPageToken
      ? { changes, nextPageToken }
      : { changes, newStartPageToken: String(changedFileIds.length) };
  }

  function handleList(query, getBody) {
    const page = getPage(query);
    if (!page) return createErrorResponse(400, "invalid");
    return { status: 200, body: selectFields(getBody(page, query), query) };
  }

  function handleUpload({ headers, url, body }) {
    const parts = parseMultipartBody(headers["content-type"], body);
    const isMultipart = url.searchParams.get("uploadType") === "multipart";
    if (!isMultipart || parts.length !== 2)
      return createErrorResponse(400, "badContent");
    const { name, parents } = JSON.parse(parts[0]);
    if (parents?.[0] !== "appDataFolder")
      return createErrorResponse(403, "insufficientPermissions");
    if (account.isFull) return createErrorResponse(403, "storageQuotaExceeded");
    return { status: 200, body: { id: account.addFile(name, parts[1]) } };
  }

  function handleFile({ method, url }) {
    const id = url.pathname.match(/^\/drive\/v3\/files\/(.+)/)?.[1];
    if (!fileById.has(id)) return createErrorResponse(404, "notFound");
    if (method === "DELETE") {
      account.deleteFile(id);
      return { status: 204 };
    }
    return url.searchParams.get("alt") === "media"
      ? { status: 200, body: fileById.get(id).text }
      : { status: 200, body: getMetadata(id, url.searchParams) };
  }

  account.handleRequest = (request) => {
    const { pathname, searchParams } = request.url;
    switch (`${request.method} ${pathname}`) {
      case "GET /drive/v3/changes/startPageToken":
        return {
          status: 200,
          body: { startPageToken: String(changedFileIds.length) },
        };
      case "GET /drive/v3/changes":
        return handleList(searchParams, getChangesPage);
      case "GET /drive/v3/files":
        return handleList(searchParams, getFilesPage);
      case "POST /upload/drive/v3/files":
        return handleUpload(request);
      default:
        return handleFile(request);
    }
  };
  return account;
}
