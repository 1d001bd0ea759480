export const NOTE_LIMIT = 2000;

/** Counts code points after trimming, so that an emoji is one character. */
export function noteLength(text) {
  const trimmed = text.trim();
  return trimmed.length - (trimmed.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

export const isNoteTooLong = (text) => noteLength(text) > NOTE_LIMIT;
