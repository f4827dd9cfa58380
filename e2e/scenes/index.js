import { ASK_SCENES } from "./askScenes";
import { BACKUP_SCENES } from "./backupScenes";
import { CANVAS_SCENES } from "./canvasScenes";
import { CAPTURE_SCENES } from "./captureScenes";
import { DICTATION_SCENES } from "./dictationScenes";
import { EXTREME_SCENES } from "./extremeScenes";
import { FOCUS_SCENES } from "./focusScenes";
import { ITEM_SCENES } from "./itemScenes";
import { LIBRARY_SCENES } from "./libraryScenes";
import { NOTE_SCENES } from "./noteScenes";
import { PLANNER_SCENES } from "./plannerScenes";
import { REPAIR_SCENES } from "./repairScenes";
import { SETTINGS_SCENES } from "./settingsScenes";
import { SYNC_SCENES } from "./syncScenes";

/**
 * Every screen and state, as `{ name, fakeStates, prepare(page) }`. The seed is
 * "demo" unless `fakeStates` sets another. An `isAnimated` scene never holds still.
 * An `isMidSwipe` scene has a row that is pressed and partly off screen, so it is not audited.
 */
export const SCENES = [
  ...CAPTURE_SCENES,
  ...DICTATION_SCENES,
  ...LIBRARY_SCENES,
  ...ASK_SCENES,
  ...NOTE_SCENES,
  ...PLANNER_SCENES,
  ...FOCUS_SCENES,
  ...ITEM_SCENES,
  ...CANVAS_SCENES,
  ...SETTINGS_SCENES,
  ...SYNC_SCENES,
  ...BACKUP_SCENES,
  ...REPAIR_SCENES,
  ...EXTREME_SCENES,
];
