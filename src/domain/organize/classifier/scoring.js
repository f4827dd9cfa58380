import { addCount } from "./termModel";

/** Pseudo-count of notes added to each term, which discounts rare terms. */
const SMOOTHING = 2;
/** The part of SMOOTHING that is distributed over the tags by their size. */
const PRIOR_WEIGHT = 0.6;
/** Makes one specific term outweigh several terms that many tags share. */
const VOTE_EXPONENT = 3;
/** A lower P(tag | term) gives a negligible vote and is skipped. */
const MIN_PROBABILITY = 0.1;
/** The term at index i has the weight 1 / (1 + POSITION_DECAY * i). */
const POSITION_DECAY = 0.05;
/** The untagged notes together weigh as much as this many average tags. */
const UNTAGGED_WEIGHT = 1;
/** The vote against every tag of a term that no tagged note contains. */
const UNKNOWN_TERM_VOTE = 0.02;
/**
 * Multiplied by the tag's share of the notes, because a large tag matches terms by
 * chance.
 */
const TAG_SIZE_PENALTY = 0.2;
/**
 * While fewer notes than this lack a tag, it is predicted only for a text that has its
 * name.
 */
const MIN_NEGATIVE_EXAMPLES = 10;

/** Sums each term's smoothed P(tag | term), for each tag and for "no tag". */
function sumVotes(model, terms) {
  const untaggedMass = (UNTAGGED_WEIGHT * model.taggedCount) / model.tags.size;
  const untaggedWeight = Math.min(1, untaggedMass / (model.untaggedCount || 1));
  const priorPerNote =
    (PRIOR_WEIGHT * SMOOTHING) / (model.taggedCount + untaggedMass || 1);
  const tagScores = new Map();
  let noTagScore = 0;
  terms.forEach((term, index) => {
    const weight = 1 / (1 + POSITION_DECAY * index);
    const counts = model.terms.get(term);
    if (!counts?.tagged) noTagScore += weight * UNKNOWN_TERM_VOTE;
    if (!counts) return;
    const untagged = counts.untagged * untaggedWeight;
    const total = counts.tagged + untagged + SMOOTHING;
    const noTagProbability = (untagged + priorPerNote * untaggedMass) / total;
    noTagScore += weight * noTagProbability ** VOTE_EXPONENT;
    counts.byTag.forEach((count, tag) => {
      if (count === 0) return;
      const prior = priorPerNote * model.tags.get(tag).noteCount;
      const probability = (count + prior) / total;
      if (probability < MIN_PROBABILITY) return;
      addCount(tagScores, tag, weight * probability ** VOTE_EXPONENT);
    });
  });
  return { tagScores, noTagScore };
}

/**
 * Returns `{ tag, margin }`: the best tag for `terms` and its lead over the
 * best alternative, or null when `terms` are no evidence for any tag.
 */
export function findBestTag(model, terms) {
  if (model.tags.size === 0) return null;
  const { tagScores, noTagScore } = sumVotes(model, terms);
  let bestTag = null;
  let bestScore = 0;
  tagScores.forEach((score, tag) => {
    if (score <= bestScore) return;
    bestTag = tag;
    bestScore = score;
  });
  if (bestTag === null) return null;

  const { nameTerms, noteCount, sharedNoteCounts } = model.tags.get(bestTag);
  const negativeCount = model.taggedCount + model.untaggedCount - noteCount;
  const isNamed = nameTerms.some((term) => terms.includes(term));
  if (negativeCount < MIN_NEGATIVE_EXAMPLES && !isNamed) return null;

  // Tags that are used together are not alternatives to each other.
  let alternativeScore = noTagScore;
  tagScores.forEach((score, tag) => {
    if (tag === bestTag) return;
    const overlap =
      (sharedNoteCounts.get(tag) ?? 0) / (model.tags.get(tag).noteCount || 1);
    alternativeScore = Math.max(alternativeScore, score * (1 - overlap));
  });
  const penalty = (TAG_SIZE_PENALTY * noteCount) / (model.taggedCount + 1);
  return { tag: bestTag, margin: bestScore - alternativeScore - penalty };
}
