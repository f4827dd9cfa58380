import { SCHEMA_1 } from "./schema1";
import { CLOUD_SCHEMA } from "./schema2/cloud";
import { DRAFT_SCHEMA } from "./schema2/draft";
import { FOCUS_TIMER_SCHEMA } from "./schema2/focusTimer";
import { PLANNER_SCHEMA } from "./schema2/planner";
import { RECORD_SCHEMA } from "./schema2/records";
import { REMINDER_SCHEMA } from "./schema2/reminders";
import { REVISION_SCHEMA } from "./schema2/revisions";
import { SEARCH_SCHEMA } from "./schema2/search";
import { SUGGESTION_SCHEMA } from "./schema2/suggestions";
import { TAG_SCHEMA } from "./schema2/tags";

const SCHEMA_2 = [
  RECORD_SCHEMA,
  REVISION_SCHEMA,
  CLOUD_SCHEMA,
  SUGGESTION_SCHEMA,
  PLANNER_SCHEMA,
  DRAFT_SCHEMA,
  FOCUS_TIMER_SCHEMA,
  REMINDER_SCHEMA,
  SEARCH_SCHEMA,
  TAG_SCHEMA,
].join("\n");

/** SQL scripts in order. Running index `n` sets `user_version` to `n + 1`. */
export const MIGRATIONS = [SCHEMA_1, SCHEMA_2];
