import { isDamageError } from "../database/repair/isDamageError";
import { ValidationError } from "../domain/ValidationError";

export function isDiskFullError(error) {
  return error.message.includes("disk is full");
}

/** Returns the message that the user sees for a rejected database write. */
export function describeWriteError(error) {
  if (error instanceof ValidationError) return error.message;
  if (isDiskFullError(error)) {
    return "Couldn’t save, because this phone is out of storage. Free some space, then try again.";
  }
  if (isDamageError(error)) {
    return "Couldn’t save, because the file that holds your notes is damaged.";
  }
  return "Couldn’t save that just now. Please try again.";
}
