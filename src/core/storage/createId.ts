const RANDOM_SUFFIX_LENGTH = 8;

/** Returns a unique id that is safe in a file name and sorts by creation time. */
export function createId(wallTimeMs: number): string {
  const suffix = Math.random()
    .toString(36)
    .slice(2, 2 + RANDOM_SUFFIX_LENGTH);
  return `${Math.floor(wallTimeMs).toString(36)}-${suffix}`;
}
