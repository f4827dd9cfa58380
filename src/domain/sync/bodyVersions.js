// A note's `bodyVersions` lists its body's ancestry as `[writerId, updatedAt]`,
// ending with the current version. A writer is one launch of the app. Its versions
// of a note follow one another, so its latest entry stands for all of them.

export const MAX_BODY_VERSION_COUNT = 32;

export function appendBodyVersion(bodyVersions, writerId, updatedAt) {
  const otherVersions = bodyVersions.filter(([id]) => id !== writerId);
  return [...otherVersions, [writerId, updatedAt]].slice(
    -MAX_BODY_VERSION_COUNT,
  );
}

/** Whether `data` was written with knowledge of the current body of `otherData`. */
export function hasSeenBody(data, otherData) {
  const [otherWriterId, otherUpdatedAt] = otherData.bodyVersions.at(-1);
  return data.bodyVersions.some(
    ([writerId, updatedAt]) =>
      writerId === otherWriterId && updatedAt >= otherUpdatedAt,
  );
}
