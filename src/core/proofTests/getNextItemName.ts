/** `3 of 12` and `3/12` count their first number. Otherwise the last number counts. */
const ITEM_NUMBER = /\d{1,9}(?=(?: of |\/)\d+$)|\d{1,9}(?=\D*$)/;

/** `Anchor 09` gives `Anchor 10`, and `Anchor` gives `Anchor 2`. */
export function getNextItemName(item: string): string {
  return ITEM_NUMBER.test(item)
    ? item.replace(ITEM_NUMBER, digits =>
        String(Number(digits) + 1).padStart(digits.length, '0'),
      )
    : `${item} 2`;
}
