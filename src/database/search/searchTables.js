export const SEARCH_TABLES = [
  "noteSearch",
  "itemSearch",
  "canvasSearch",
  "nodeSearch",
];
