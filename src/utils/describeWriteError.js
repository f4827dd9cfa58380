import { ValidationError } from "../domain/ValidationError";

/** Returns the message that the user sees for a rejected database write. */
export function describeWriteError(error) {
  if (error instanceof ValidationError) return error.message;
  if (error.message.includes("disk is full")) {
    return "Couldn’t save, because this phone is out of storage. Free some space, then try again.";
  }
  return "Couldn’t save that just now. Please try again.";
}
