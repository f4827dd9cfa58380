import { findBestTag } from "./classifier/scoring";
import {
  countExample,
  createExample,
  createTermModel,
  extractTerms,
  MAX_TEXT_LENGTH,
} from "./classifier/termModel";

/** The bounds of the calibrated threshold on a prediction's margin. */
const MIN_MARGIN = 0.08;
const MAX_MARGIN = 0.15;
const TARGET_PRECISION = 0.82;
/** Added in calibration, so that a few correct predictions do not suffice. */
const ASSUMED_ERROR_COUNT = 4;
const MAX_CALIBRATION_EXAMPLES = 200;
/** Tokenizing dominates the training time, so the total text is bounded. */
const MAX_TAGGED_CHARACTERS = 80_000;
const MAX_UNTAGGED_CHARACTERS = 40_000;

/** The leading `notes` whose analysed text fits in `maxCharacters`. */
function limitNotes(notes, maxCharacters) {
  let characterCount = 0;
  return notes.filter(({ body }) => {
    characterCount += Math.min(body.length, MAX_TEXT_LENGTH);
    return characterCount <= maxCharacters;
  });
}

function selectTrainingNotes(notes) {
  const taggedNotes = notes.filter(({ tags }) => tags.length > 0);
  const untaggedNotes = notes.filter(({ tags }) => tags.length === 0);
  return [
    ...limitNotes(taggedNotes, MAX_TAGGED_CHARACTERS),
    ...limitNotes(untaggedNotes, MAX_UNTAGGED_CHARACTERS),
  ];
}

/** Predicts each of `examples` with that example removed from `model`. */
async function predictLeaveOneOut(model, examples, yieldIfDue) {
  const predictions = [];
  for (const example of examples) {
    countExample(model, example, -1);
    const best = findBestTag(model, example.terms);
    countExample(model, example, 1);
    if (best && best.margin >= MIN_MARGIN) {
      predictions.push({
        margin: best.margin,
        isCorrect: example.tags.includes(best.tag),
      });
    }
    await yieldIfDue();
  }
  return predictions;
}

/**
 * The lowest margin at which `predictions` reach TARGET_PRECISION, at most
 * MAX_MARGIN.
 */
function selectThreshold(predictions) {
  let threshold = MAX_MARGIN;
  let correctCount = 0;
  predictions.sort((left, right) => right.margin - left.margin);
  predictions.forEach(({ margin, isCorrect }, index) => {
    if (isCorrect) correctCount += 1;
    const precision = correctCount / (index + 1 + ASSUMED_ERROR_COUNT);
    if (precision >= TARGET_PRECISION) threshold = Math.min(threshold, margin);
  });
  return threshold;
}

/**
 * Learns from `notes`, given as `{ body, tags }` newest first and with the
 * untagged ones included. `predictTag(body)` returns one of their tags, or null.
 * Training awaits `yieldIfDue()` after each note.
 */
export async function createTagClassifier(notes, yieldIfDue = async () => {}) {
  const model = createTermModel();
  const taggedExamples = [];
  for (const note of selectTrainingNotes(notes)) {
    const example = createExample(note);
    countExample(model, example, 1);
    if (example.tags.length > 0) taggedExamples.push(example);
    await yieldIfDue();
  }
  const calibrationExamples = taggedExamples.slice(0, MAX_CALIBRATION_EXAMPLES);
  const threshold = selectThreshold(
    await predictLeaveOneOut(model, calibrationExamples, yieldIfDue),
  );

  function predictTag(body) {
    const best = findBestTag(model, extractTerms(body));
    return best && best.margin >= threshold ? best.tag : null;
  }

  return { predictTag };
}
