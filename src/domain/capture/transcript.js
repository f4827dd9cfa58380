/**
 * Replaces `previousInsertion` in `body` with `transcript`, or appends it on the
 * first call. Returns the new `body`, and the `insertion` for the next call.
 */
export function insertTranscript(body, previousInsertion, transcript) {
  const foundIndex = body.lastIndexOf(previousInsertion);
  const [start, end] =
    foundIndex === -1
      ? [body.length, body.length]
      : [foundIndex, foundIndex + previousInsertion.length];
  const insertion = /\S$/.test(body.slice(0, start))
    ? ` ${transcript}`
    : transcript;
  return {
    body: body.slice(0, start) + insertion + body.slice(end),
    insertion,
  };
}
