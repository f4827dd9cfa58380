export const CLOUD_SCHEMA = ``;
