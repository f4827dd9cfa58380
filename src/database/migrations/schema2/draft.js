export const DRAFT_SCHEMA = `
  ALTER TABLE draft ADD COLUMN acceptedOffer TEXT NOT NULL DEFAULT 'null';
`;
