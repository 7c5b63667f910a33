// A text input reports only its new text, from which these functions derive the user's edit.

export interface Selection {
  start: number;
  end: number;
}

/** The new text, split around the one range that changed. */
export interface TextChange {
  prefix: string;
  insertedText: string;
  suffix: string;
}

export function buildCaret(index: number): Selection {
  return { start: index, end: index };
}

/** Returns null unless `newText` results from one key at a caret, or from replacing a selection. */
export function findChangeAtSelection(
  oldText: string,
  newText: string,
  { start, end }: Selection = buildCaret(oldText.length)
): TextChange | null {
  const suffix = oldText.slice(end);
  const leadingText = newText.slice(0, newText.length - suffix.length);
  const isKeyPress = Math.abs(newText.length - oldText.length) === 1;
  const isBackspace = start === end && newText.length < oldText.length;
  const prefix = oldText.slice(0, isBackspace ? start - 1 : start);
  const isMatch =
    (start < end || isKeyPress) &&
    newText.endsWith(suffix) &&
    leadingText.startsWith(prefix);
  return isMatch
    ? { prefix, insertedText: leadingText.slice(prefix.length), suffix }
    : null;
}

/** Returns the smallest change. Within a run of one character, it takes the last position. */
export function findSmallestChange(
  oldText: string,
  newText: string
): TextChange {
  const maxSharedLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxSharedLength &&
    oldText[prefixLength] === newText[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffix = newText.slice(newText.length - maxSharedLength + prefixLength);
  while (!oldText.endsWith(suffix)) {
    suffix = suffix.slice(1);
  }
  return {
    prefix: newText.slice(0, prefixLength),
    insertedText: newText.slice(prefixLength, newText.length - suffix.length),
    suffix,
  };
}
