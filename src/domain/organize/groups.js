import { groupByKey } from "../../utils/groupByKey";
import { SCORES } from "./scores";

export const MIN_GROUP_SIZE = 3;
const GROUP_BONUS = 0.5;

/**
 * Converts `selections`, each `{ note, candidate, isGroupable }`, to proposals.
 * Groupable selections of one tag become a group if there are enough of them.
 */
export function groupSelections(selections) {
  const selectionsByTag = groupByKey(
    selections.filter((selection) => selection.isGroupable),
    (selection) => selection.candidate.tag,
  );
  const groups = [...selectionsByTag.values()].filter(
    (members) => members.length >= MIN_GROUP_SIZE,
  );
  const groupedSelections = new Set(groups.flat());
  return [
    ...groups.flatMap(createGroupProposals),
    ...selections
      .filter((selection) => !groupedSelections.has(selection))
      .map(createTagProposal),
  ];
}

function createTagProposal({ note, candidate: { tag, reason, score } }) {
  return { kind: "tag", targetNoteId: note.id, proposed: tag, reason, score };
}

function createGroupProposals(members) {
  const candidates = members.map((member) => member.candidate);
  const topicCandidate = candidates.find(({ score }) => score === SCORES.topic);
  const words = [...new Set(candidates.map(({ word }) => word))];
  const reason =
    topicCandidate?.reason ?? `Mentions ${words.slice(0, 2).join(" and ")}`;
  const score =
    (topicCandidate ? SCORES.topic : SCORES.repeatedWord) + GROUP_BONUS;
  return members.map((member) => ({
    ...createTagProposal(member),
    kind: "group",
    reason,
    score,
  }));
}
