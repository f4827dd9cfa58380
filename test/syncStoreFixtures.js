export function createStoreRecord(id = "note-1", body = "Buy oat milk") {
  return { type: "note", id, updatedAt: 1000, deleted: false, data: { body } };
}

export function getFileIds(listing) {
  return listing.files.map((file) => file.fileId).sort();
}
