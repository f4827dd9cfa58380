import { getFirstLine, isBlank } from "../../text";

/** The lower-case words of `text`, each followed by a space, without punctuation. */
const getWordsKey = (text) =>
  `${text
    .toLowerCase()
    .replace(/[\p{P}\s]+/gu, " ")
    .trim()} `;

/** The last segment of `path`, without its extension. */
export function getFileTitle(path) {
  return path
    .split("/")
    .at(-1)
    .replace(/\.\w+$/, "")
    .normalize("NFC");
}

/** Converts a .txt or .md file to a source note. Its name is the title, unless the text starts with it. */
export function parseTextFile(text, { path, modifiedAt }) {
  if (isBlank(text)) return { skipCode: "empty" };
  const title = getFileTitle(path);
  const hasTitle = getWordsKey(getFirstLine(text)).startsWith(
    getWordsKey(title),
  );
  return {
    source: "text",
    // Copying a file changes its date and its directory, so neither identifies it.
    key: "",
    body: hasTitle ? text : `${title}\n${text}`,
    editedAt: modifiedAt,
  };
}
