import { BACKUP_SCENES } from "./backupScenes";
import { CANVAS_SCENES } from "./canvasScenes";
import { CAPTURE_SCENES } from "./captureScenes";
import { DICTATION_SCENES } from "./dictationScenes";
import { EXTREME_SCENES } from "./extremeScenes";
import { LIBRARY_SCENES } from "./libraryScenes";
import { PLANNER_SCENES } from "./plannerScenes";
import { REMINDER_SCENES } from "./reminderScenes";
import { SETTINGS_SCENES } from "./settingsScenes";
import { SYNC_SCENES } from "./syncScenes";
import { TASK_SCENES } from "./taskScenes";

/**
 * Every screen and state, as `{ name, fakeStates, prepare(page) }`. The seed is
 * "demo" unless `fakeStates` sets another. An `isAnimated` scene never holds still.
 */
export const SCENES = [
  ...CAPTURE_SCENES,
  ...DICTATION_SCENES,
  ...LIBRARY_SCENES,
  ...PLANNER_SCENES,
  ...TASK_SCENES,
  ...REMINDER_SCENES,
  ...CANVAS_SCENES,
  ...SETTINGS_SCENES,
  ...SYNC_SCENES,
  ...BACKUP_SCENES,
  ...EXTREME_SCENES,
];
