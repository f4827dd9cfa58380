import { v5 as createNameBasedUuid } from "uuid";

const NAMESPACE = "6f0c6a52-3f0e-4d0b-9a57-0d6c1b7e42a1";

/** A UUID that every device derives alike from the same `parts`. */
export function deriveId(...parts) {
  return createNameBasedUuid(parts.join("/"), NAMESPACE);
}
