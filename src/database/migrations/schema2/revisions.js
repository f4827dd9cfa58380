export const REVISION_SCHEMA = ``;
