import { MIN_GROUP_SIZE } from "./groups";
import { createTagSuggestion, SOURCE } from "./sources";
import { getTopicTag, listTerms, parseTerms } from "./topics";
import { TOPICS } from "./topicVocabulary";

const PROJECT_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

const PROJECTS = TOPICS.filter((topic) => topic.project).map((topic) => ({
  topic,
  strongTerms: parseTerms(topic.strong),
  relatedTerms: parseTerms(topic.project.related),
}));

/**
 * Returns each project with `noteTimes`, the `createdAt` of the `notes` that are
 * clearly about it: by their tags, or by their `topic` if they have no tag.
 */
export function indexProjects(notes, model) {
  return PROJECTS.map((project) => {
    const tag = getTopicTag(project.topic, model);
    const projectNotes = notes.filter(({ tags, topic }) =>
      tags.length > 0 ? tags.includes(tag) : topic === project.topic,
    );
    const noteTimes = projectNotes.map(({ createdAt }) => createdAt);
    return { ...project, tag, noteTimes };
  });
}

function isActiveAt({ noteTimes }, time) {
  const nearbyTimes = noteTimes.filter(
    (noteTime) => Math.abs(noteTime - time) <= PROJECT_WINDOW_MS,
  );
  return nearbyTimes.length >= MIN_GROUP_SIZE;
}

function hasCompatibleTopic({ topic }, note) {
  return (
    !note.topic ||
    note.topic === topic ||
    topic.project.overlappingTopics.includes(note.topic.id)
  );
}

function isProjectNote(project, note) {
  const terms = [...listTerms(note.keys)];
  return (
    note.topic === project.topic ||
    terms.some((term) => project.strongTerms.has(term)) ||
    (hasCompatibleTopic(project, note) &&
      terms.some((term) => project.relatedTerms.has(term)))
  );
}

/**
 * Whether `tag` is a project's tag although `note` is about another topic, such as the
 * tag "move" for the note "therapy moved".
 */
export function isUnrelatedProjectTag(tag, note, { projects }) {
  return projects.some(
    (project) =>
      project.tag === tag &&
      !hasCompatibleTopic(project, note) &&
      !isProjectNote(project, note),
  );
}

/** Suggests the projects that were active when `note` was written and that it relates to. */
export function findProjectSuggestions(note, { projects }) {
  return projects
    .filter((project) => isActiveAt(project, note.createdAt))
    .filter((project) => isProjectNote(project, note))
    .map(({ tag, topic }) =>
      createTagSuggestion(SOURCE.project, tag, topic.id),
    );
}
