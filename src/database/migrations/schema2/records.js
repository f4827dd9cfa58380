export const RECORD_SCHEMA = ``;
