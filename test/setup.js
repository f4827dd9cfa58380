import { configureGlobal } from "fast-check";
import { format } from "node:util";

configureGlobal({ seed: 20270111 });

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
