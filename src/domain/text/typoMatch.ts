/** Whether `text` starts with `typedText`, allowing one missing, extra, wrong or transposed character. */
export function isPrefixWithOneTypo(typedText: string, text: string): boolean {
  let index = 0;
  while (index < typedText.length && typedText[index] === text[index]) {
    index++;
  }
  const remainingText = typedText.slice(index + 1);
  const isWrongCharacter = text.startsWith(remainingText, index + 1);
  const isExtraCharacter = text.startsWith(remainingText, index);
  const isMissingCharacter = text.startsWith(typedText.slice(index), index + 1);
  const isTransposition =
    typedText[index] === text[index + 1] &&
    typedText[index + 1] === text[index] &&
    text.startsWith(typedText.slice(index + 2), index + 2);
  return isWrongCharacter || isExtraCharacter || isMissingCharacter || isTransposition;
}
