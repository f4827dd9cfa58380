export const PLANNER_SCHEMA = `
  ALTER TABLE settings ADD COLUMN energySetDate TEXT;

  -- The unsaved form of Add a task. It is not synced.
  CREATE TABLE taskDraft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    text TEXT NOT NULL,
    writtenAt INTEGER NOT NULL,
    overrides TEXT NOT NULL
  );

  CREATE INDEX timedTasks ON items (dueDate)
    WHERE kind = 'task' AND status != 'done'
      AND coalesce(dueTime, reminderTime) IS NOT NULL;

  CREATE INDEX doneOccurrences ON items (title, dueTime, reminderTime, completedAt)
    WHERE kind = 'task' AND status = 'done' AND recurrence != 'null';
`;
