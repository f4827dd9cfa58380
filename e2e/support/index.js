export { openApp } from "./openApp";
export { saveScreenshot } from "./saveScreenshot";
export { expect, test } from "./test";
export { dragTouch, getCenter, pinchTouch } from "./touch";
