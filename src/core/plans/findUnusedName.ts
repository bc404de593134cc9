/** Returns `formatName(n)` for the smallest n above the count of `usedNames` that gives a new name. */
export function findUnusedName(
  usedNames: readonly string[],
  formatName: (number: number) => string,
): string {
  let number = usedNames.length + 1;
  while (usedNames.includes(formatName(number))) {
    number++;
  }
  return formatName(number);
}
