import { INITIAL_SCHEMA } from "./initialSchema";

/** SQL scripts in order. Running index `n` sets `user_version` to `n + 1`. */
export const MIGRATIONS = [INITIAL_SCHEMA];
