import {
  formatJsonCanvas,
  getJsonCanvasFileName,
} from "../../domain/jsonCanvas/jsonCanvasFile";

/** Writes a canvas's `content` to a .canvas file and shares it. A failure leaves no file. */
export async function exportJsonCanvas(fileTransfer, title, content) {
  const bytes = new TextEncoder().encode(formatJsonCanvas(title, content));
  const file = fileTransfer.createExportFile({
    name: getJsonCanvasFileName(title),
    // With application/json, an Android receiver can append .json to the name.
    mimeType: "application/octet-stream",
  });
  try {
    file.writeBytes(bytes);
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.share();
}
