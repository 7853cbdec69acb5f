/** Whether `text` starts with `typed`, allowing one missing, extra, wrong or transposed character. */
export function isPrefixWithOneTypo(typed: string, text: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === text[index]) {
    index++;
  }
  const typedRest = typed.slice(index + 1);
  const isWrongCharacter = text.startsWith(typedRest, index + 1);
  const isExtraCharacter = text.startsWith(typedRest, index);
  const isMissingCharacter = text.startsWith(typed.slice(index), index + 1);
  const isTransposition =
    typed[index] === text[index + 1] &&
    typed[index + 1] === text[index] &&
    text.startsWith(typed.slice(index + 2), index + 2);
  return isWrongCharacter || isExtraCharacter || isMissingCharacter || isTransposition;
}
