import isDeepEqual from "fast-deep-equal";

/** Compares two values by content, whatever the order of their keys. */
export const isEqualData = isDeepEqual;
