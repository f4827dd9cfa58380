import { configureGlobal } from "fast-check";
import { format } from "node:util";
import { setIdSeed } from "./seededIds";
import { START_TIME } from "./startTime";

configureGlobal({ seed: 20270111 });

// Seeded by name, so that a test has the same ids when it runs alone.
beforeEach(() => setIdSeed(expect.getState().currentTestName));

// Without fake timers, the clock runs from START_TIME, so no test sees the real date.
const realStartTime = performance.now();
Date.now = () =>
  START_TIME.getTime() + Math.floor(performance.now() - realStartTime);

// Messages are recorded instead of thrown, because React and promise handlers
// would catch an exception. A test that expects a message replaces the method:
// jest.spyOn(console, "error").mockImplementation(() => {}).
const unexpectedMessages = [];

beforeEach(() => {
  for (const method of ["error", "warn"]) {
    console[method] = (...values) => {
      unexpectedMessages.push(`console.${method}: ${format(...values)}`);
    };
  }
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join("\n")}`);
  }
});
