import { useEffect, useMemo, useState } from "react";
import { listDistinctLinks } from "../../domain/note/links";

const LONG_BODY_LENGTH = 2000;
const LONG_BODY_DELAY_MS = 800;

/** The links of `body`. A long one is scanned in a pause, so that opening and typing do not wait. */
export function useNoteLinks(body) {
  const isLong = body.length > LONG_BODY_LENGTH;
  const [scannedBody, setScannedBody] = useState("");
  if (!isLong && scannedBody !== body) setScannedBody(body);

  useEffect(() => {
    if (!isLong) return undefined;
    const timer = setTimeout(() => setScannedBody(body), LONG_BODY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [body, isLong]);

  return useMemo(() => listDistinctLinks(scannedBody), [scannedBody]);
}
