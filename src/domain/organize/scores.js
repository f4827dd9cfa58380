/** The base score of each source. Membership of a group adds less than 1. */
export const SCORES = {
  hashtag: 5,
  classifier: 4,
  tagName: 3,
  repeatedWord: 2,
  topic: 1,
};
