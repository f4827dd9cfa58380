import { SCORES } from "./scores";

const MIN_GROUP_SIZE = 3;
const MAX_GROUP_SIZE = 8;
const GROUP_BONUS = 0.5;
// Maps a `sortKey` below 0.5, and keeps adjacent keys distinct in a double.
const SORT_KEY_SCALE = 1e14;

/**
 * Converts `selections`, each `{ note, candidate, isGroupable }`, to proposals.
 * Groupable selections of one tag become groups if there are enough of them.
 */
export function groupSelections(selections) {
  const selectionsByTag = new Map();
  for (const selection of selections.filter((each) => each.isGroupable)) {
    const { tag } = selection.candidate;
    selectionsByTag.set(tag, [...(selectionsByTag.get(tag) ?? []), selection]);
  }
  const groups = [...selectionsByTag.values()]
    .filter((members) => members.length >= MIN_GROUP_SIZE)
    .flatMap(splitEvenly);
  const groupedSelections = new Set(groups.flat());
  return [
    ...groups.flatMap(createGroupProposals),
    ...selections
      .filter((selection) => !groupedSelections.has(selection))
      .map(createTagProposal),
  ];
}

function splitEvenly(members) {
  const groupCount = Math.ceil(members.length / MAX_GROUP_SIZE);
  const getOffset = (index) =>
    Math.floor((index * members.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    members.slice(getOffset(index), getOffset(index + 1)),
  );
}

function createTagProposal({ note, candidate: { tag, reason, score } }) {
  return { kind: "tag", targetNoteId: note.id, proposed: tag, reason, score };
}

// The first member's `sortKey` makes the score unique, so that two groups with
// the same tag and reason remain separate.
function createGroupProposals(members) {
  const candidates = members.map((member) => member.candidate);
  const topicCandidate = candidates.find(({ score }) => score === SCORES.topic);
  const words = [...new Set(candidates.map(({ word }) => word))];
  const reason =
    topicCandidate?.reason ?? `Mentions ${words.slice(0, 2).join(" and ")}`;
  const score =
    (topicCandidate ? SCORES.topic : SCORES.repeatedWord) +
    GROUP_BONUS +
    members[0].note.sortKey / SORT_KEY_SCALE;
  return members.map((member) => ({
    ...createTagProposal(member),
    kind: "group",
    reason,
    score,
  }));
}
