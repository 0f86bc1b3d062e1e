/** Returns the letter that names the item at `index`: "A" for 0. */
export function getIndexLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}
