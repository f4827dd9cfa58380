import { TABLE } from "../../database/events";
import {
  readTaggedSample,
  readUntaggedSample,
} from "../../database/organize/organizeSample";
import { readRejectionCheck } from "../../database/organize/rejectionRepository";
import { readTagsByTopicId } from "../../database/organize/suggestionRepository";
import { analyzeText } from "../../domain/organize/analyzeText";
import { indexProjects } from "../../domain/organize/projects";
import { countSubjects } from "../../domain/organize/repeatedWords";
import { createTagClassifier } from "../../domain/organize/tagClassifier";
import { detectTopic } from "../../domain/organize/topics";
import { TOPICS } from "../../domain/organize/topicVocabulary";
import {
  findUserTagSuggestions,
  indexUserTags,
} from "../../domain/organize/userTags";

const TOPIC_IDS = TOPICS.map(({ id }) => id);

const cachesByDatabase = new WeakMap();

/**
 * What Organize keeps between calls for `database`. `cursorsByBatch` has the batches
 * that were reviewed since the last change to notes, tags or suggestions, and maps the
 * cursor of each to the cursor of the next.
 */
export function getOrganizeCache(database) {
  if (!cachesByDatabase.has(database)) {
    const cache = {
      tagModel: null,
      tagVersion: 0,
      analyses: new Map(),
      cursorsByBatch: new Map(),
    };
    database.subscribe([TABLE.tags], () => {
      cache.tagModel = null;
      cache.tagVersion += 1;
    });
    database.subscribe([TABLE.notes, TABLE.tags, TABLE.suggestions], () => {
      cache.cursorsByBatch = new Map();
    });
    cachesByDatabase.set(database, cache);
  }
  return cachesByDatabase.get(database);
}

async function loadTagModel(database, untaggedNotes, yieldIfDue) {
  const cache = getOrganizeCache(database);
  if (cache.tagModel) return cache.tagModel;
  const { tagVersion } = cache;
  const { tags, notes } = await database.read(readTaggedSample);
  await yieldIfDue();
  const tagModel = {
    taggedNotes: notes.map(({ tags, createdAt }) => ({ tags, createdAt })),
    userTags: indexUserTags(tags),
    userTagSuggestionsByAnalysis: new WeakMap(),
    classifier: await createTagClassifier(
      [...notes, ...untaggedNotes],
      yieldIfDue,
    ),
  };
  if (cache.tagVersion === tagVersion) cache.tagModel = tagModel;
  return tagModel;
}

function analyzeBody(body) {
  const analysis = analyzeText(body);
  return { ...analysis, topic: detectTopic(analysis.keys) };
}

/** `findUserTagSuggestions`, computed once for each pair of `tagModel` and `analysis`. */
function getUserTagSuggestions(tagModel, body, analysis) {
  const { userTagSuggestionsByAnalysis } = tagModel;
  if (!userTagSuggestionsByAnalysis.has(analysis)) {
    userTagSuggestionsByAnalysis.set(
      analysis,
      findUserTagSuggestions({ body, ...analysis }, tagModel),
    );
  }
  return userTagSuggestionsByAnalysis.get(analysis);
}

/** Reads the `modelData` of `loadOrganizeModel`. */
export async function readModelData(transaction) {
  const [untaggedNotes, isRejected, tagsByTopicId] = await Promise.all([
    readUntaggedSample(transaction),
    readRejectionCheck(transaction),
    readTagsByTopicId(transaction, TOPIC_IDS),
  ]);
  return { untaggedNotes, isRejected, tagsByTopicId };
}

/**
 * Returns the model that `reviewNote` needs for `targetNotes`, with `analyses`,
 * a map from body to its analysis. The classifier is reused until the tags
 * change, and an analysis for as long as its body stays in the sample.
 */
export async function loadOrganizeModel(
  database,
  targetNotes,
  modelData,
  yieldIfDue,
) {
  const cache = getOrganizeCache(database);
  const { untaggedNotes, ...pastDecisions } = modelData;
  const tagModel = await loadTagModel(database, untaggedNotes, yieldIfDue);

  const notesById = new Map(
    [...untaggedNotes, ...targetNotes].map((note) => [note.id, note]),
  );
  const analyses = new Map();
  const wordCounts = new Map();
  const analyzedNotes = [];
  for (const note of notesById.values()) {
    const { body, tags, createdAt } = note;
    if (tags.length > 0) continue;
    let analysis = cache.analyses.get(body);
    if (!analysis) {
      await yieldIfDue();
      analysis = analyzeBody(body);
    }
    analyses.set(body, analysis);
    analyzedNotes.push({ tags, createdAt, topic: analysis.topic });
    countSubjects(wordCounts, analysis.subjects);
  }
  cache.analyses = analyses;
  const model = {
    ...tagModel,
    ...pastDecisions,
    wordCounts,
    analyses,
    getUserTagSuggestions: ({ body }) =>
      getUserTagSuggestions(tagModel, body, analyses.get(body)),
  };
  const sampleNotes = [...tagModel.taggedNotes, ...analyzedNotes];
  return { ...model, projects: indexProjects(sampleNotes, model) };
}
