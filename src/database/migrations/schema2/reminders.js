export const REMINDER_SCHEMA = `
  ALTER TABLE settings ADD COLUMN timedReminders TEXT NOT NULL DEFAULT 'unasked';
  ALTER TABLE settings ADD COLUMN morningSummary INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE reminderActions (
    notificationId TEXT NOT NULL,
    actionId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    reminderAt INTEGER NOT NULL,
    appliedAt INTEGER NOT NULL,
    PRIMARY KEY (notificationId, actionId)
  );
`;
