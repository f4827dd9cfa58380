/** Invalid user input. Unlike other errors, `message` is shown to the user. */
export class ValidationError extends Error {
  name = "ValidationError";
}

/** Throws `message`, the result of a `get…Error` function, unless it is null. */
export function assertValid(message) {
  if (message) throw new ValidationError(message);
}
