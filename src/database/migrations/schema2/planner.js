export const PLANNER_SCHEMA = `
  ALTER TABLE settings ADD COLUMN energySetDate TEXT;

  CREATE INDEX timedTasks ON items (dueDate)
    WHERE kind = 'task' AND status != 'done'
      AND coalesce(dueTime, reminderTime) IS NOT NULL;
`;
