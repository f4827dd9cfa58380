import { memo } from "react";
import { isEqualData } from "../../utils/isEqualData";

function isEqualProp(previous, next) {
  const isFunction = typeof (previous ?? next) === "function";
  return isFunction ? previous === next : isEqualData(previous, next);
}

/** `memo` for props that are JSON data, compared by value, or functions, compared by identity. */
export function memoByData(Component) {
  return memo(Component, (previous, next) =>
    Object.keys({ ...previous, ...next }).every((name) =>
      isEqualProp(previous[name], next[name]),
    ),
  );
}
