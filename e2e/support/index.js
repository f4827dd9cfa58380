export { openApp } from "./openApp";
export { saveScreenshot } from "./saveScreenshot";
export { expect, test } from "./test";
export { runWithPausedClock, skipShortDelays, waitForIdle } from "./timing";
export { dragTouch, getCenter, pinchTouch } from "./touch";
