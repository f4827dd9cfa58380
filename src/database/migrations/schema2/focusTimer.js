// The one timer of this device. It is not synced. A running timer has `endsAt`,
// and a paused one `pausedAt` and `pausedRemainingMs`. Triggers delete it when its
// task is completed, snoozed or deleted, on any screen or by sync.
export const FOCUS_TIMER_SCHEMA = `
  CREATE TABLE focusTimer (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    taskId TEXT NOT NULL,
    durationMs INTEGER NOT NULL,
    endsAt INTEGER,
    pausedAt INTEGER,
    pausedRemainingMs INTEGER
  );

  CREATE TRIGGER deleteTimerOfDeletedTask AFTER DELETE ON items BEGIN
    DELETE FROM focusTimer WHERE taskId = old.id;
  END;
  -- Items are updated with REPLACE, which fires only INSERT triggers.
  CREATE TRIGGER deleteTimerOfInactiveTask BEFORE INSERT ON items
  WHEN new.status = 'done' OR (new.status = 'snoozed' AND NOT EXISTS (
    SELECT 1 FROM items WHERE id = new.id AND snoozedUntil = new.snoozedUntil
  )) BEGIN
    DELETE FROM focusTimer WHERE taskId = new.id;
  END;
`;
