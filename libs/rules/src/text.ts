// Letters whose accent is part of the glyph, which Unicode does not decompose.
export const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Text as search compares it: no case, accents or punctuation, and single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`.]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s!-/:-@[-^{-~_–—]+/g, ' ')
    .trim();
}

/** Orders ids and ISO times. */
export const compareText = (one: string, other: string) =>
  Number(one > other) - Number(one < other);
