// States the merge rule independently of src/: each value below is the one last written.

const FIELD_SETS = [
  ["status", "snoozedUntil", "completedAt"],
  ["dueDate", "recurrence"],
  ["start", "end"],
  ["noteId", "deletedNoteId", "text"],
  ["x", "y"],
  ["deletedAt", "deletedNodeDigests"],
  ["dueTime", "reminderTime", "reminderLeadMinutes"],
  ["fromNodeId", "toNodeId"],
];

function listRecordValues({ data }) {
  const {
    fieldVersions,
    tags = [],
    resolvedSuggestionIds = [],
    subtasks = [],
    ...fields
  } = data;
  const fieldValues = Object.keys(fields).map((field) => {
    const names = FIELD_SETS.find((set) => set.includes(field)) ?? [field];
    return [names.join(), names.map((name) => fields[name])];
  });
  return [
    ...fieldValues,
    ...tags.map((tag) => [`tag ${tag}`, true]),
    ...resolvedSuggestionIds.map((id) => [`suggestion ${id}`, true]),
    ...subtasks.map(({ id, title }) => [`subtask ${id}`, title]),
  ];
}

const getValues = (record) =>
  new Map(
    listRecordValues(record).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]),
  );

/** Remembers the latest change to each value, on whichever device it was made. */
export function createFieldModel() {
  const latestChanges = new Map();

  return {
    trackChanges(previousRecords, records) {
      for (const record of records) {
        const previous = previousRecords.find(({ id }) => id === record.id);
        if (!previous) continue;
        const [previousValues, values] = [previous, record].map(getValues);
        for (const name of [...previousValues.keys(), ...values.keys()]) {
          const value = values.get(name);
          if (value !== previousValues.get(name))
            latestChanges.set(`${record.id} ${name}`, {
              id: record.id,
              name,
              value,
            });
        }
      }
    },

    /** The latest changes that `records` lack, apart from those to deleted records. */
    listLostChanges(records) {
      return [...latestChanges.values()].filter(({ id, name, value }) => {
        const record = records.find((other) => other.id === id);
        return record && getValues(record).get(name) !== value;
      });
    },
  };
}
