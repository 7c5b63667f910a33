import type { Schemas } from '../../api';

/** Returns the first character of `reference` that banks reject. It finds none until `limits` load. */
export function findInvalidCharacter(
  reference: string,
  limits: Schemas['SendLimits'] | undefined
): string | undefined {
  return (
    limits &&
    [...reference].find(
      (character) => !limits.bankReferenceCharacters.includes(character)
    )
  );
}
