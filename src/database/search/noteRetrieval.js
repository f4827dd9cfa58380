import { format } from "date-fns/format";
import { createExcerpt } from "../../domain/ai/aiText";
import { toDateKey } from "../../domain/dates";
import { findFirstMatchRanges } from "../../domain/search/firstMatches";
import { createParsedQuery } from "../../domain/search/parseQuery";
import { addNoteRows, toNoteCard } from "../notes/noteCards";
import { rankByKeywords } from "./keywordRanking";
import { listQueryKeywords } from "./queryKeywords";

const SOURCE_COUNT = 5;
const SOURCE_TOKEN_COUNT = 520;
const MIN_RELATIVE_SCORE = 0.5;

/** The local day, and for an event the time, of the newest unfinished item of a note, or null. */
async function readPlannedTime(transaction, noteId) {
  const item = await transaction.getFirst(
    "SELECT start, dueDate FROM items WHERE noteId = ? AND status != 'done' ORDER BY sortKey DESC",
    [noteId],
  );
  return item?.start
    ? format(item.start, "yyyy-MM-dd HH:mm")
    : (item?.dueDate ?? null);
}

async function readSource(transaction, { row, keywords }) {
  const [rarestKeyword] = keywords;
  const [range] = findFirstMatchRanges(
    row.fullBody,
    createParsedQuery([rarestKeyword.looseClause]),
  );
  return {
    card: toNoteCard(row),
    date: toDateKey(row.createdAt),
    plannedFor: await readPlannedTime(transaction, row.id),
    body: createExcerpt(row.fullBody, SOURCE_TOKEN_COUNT, range?.start),
  };
}

/** The notes most relevant to `question`, as `{ card, date, plannedFor, body }`, cut to fit the model's context. */
export async function findAnswerSources(transaction, question) {
  const matches = await rankByKeywords(
    transaction,
    "noteSearch",
    await listQueryKeywords(transaction, question),
  );
  const bestMatches = matches
    .slice(0, SOURCE_COUNT)
    .filter(({ score }) => score >= matches[0].score * MIN_RELATIVE_SCORE);
  const sources = [];
  for (const match of await addNoteRows(transaction, bestMatches))
    sources.push(await readSource(transaction, match));
  return sources;
}
