// The on-device model has a context of 4,096 tokens, for input and output together.
const MAX_CLEANUP_TOKENS = 1500;
const MAX_ANSWER_LENGTH = 2000;
const EXCERPT_LEAD_LENGTH = 200;

/** An upper estimate: a token for three ASCII characters, and two for any other. */
export function estimateTokenCount(text) {
  const asciiCount = text.replace(/[^ -~]/g, "").length;
  return Math.ceil(asciiCount / 3) + 2 * (text.length - asciiCount);
}

export function canCleanUp(text) {
  return estimateTokenCount(text) <= MAX_CLEANUP_TOKENS;
}

/** The part of `body` that fits in `maxTokenCount` and includes `matchOffset`. */
export function createExcerpt(body, maxTokenCount, matchOffset = 0) {
  if (estimateTokenCount(body) <= maxTokenCount) return body;
  const start = Math.max(
    0,
    matchOffset - Math.min(EXCERPT_LEAD_LENGTH, Math.floor(maxTokenCount / 4)),
  );
  let excerpt = body.slice(start, start + 3 * maxTokenCount);
  while (estimateTokenCount(excerpt) > maxTokenCount)
    excerpt = excerpt.slice(0, Math.floor(excerpt.length * 0.9));
  // Drops half of a surrogate pair at either end.
  return excerpt.replace(/\p{Cs}/gu, "");
}

function parseModelText(output, minLength, maxLength) {
  const text = String(output ?? "")
    .replace(/(?![\n\t])\p{Cc}/gu, "")
    .trim();
  if (text === "" || text.length < minLength || text.length > maxLength) {
    throw new Error(
      `Model output has length ${text.length}; expected ${minLength} to ${maxLength}`,
    );
  }
  return text;
}

/** Throws if the model's `output` has lost or added too much of `originalText`. */
export function parseCleanup(output, originalText) {
  return parseModelText(
    output,
    Math.floor(originalText.length * 0.4),
    Math.ceil(originalText.length * 1.3) + 20,
  );
}

export function parseAnswer(output) {
  return parseModelText(output, 1, MAX_ANSWER_LENGTH);
}
