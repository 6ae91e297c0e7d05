const LOWER_CASE_WORDS = new Set(
  'an and by for in of on or per the to w with x ct ea fl ft g gal kg lb lbs mg ml oz pc pk qt sq'.split(' '),
);
const ACRONYMS = new Set(
  'AA AAA BBQ DHA EVOO GB HD HDMI II III KS LCD LED OLED PC QLED SPF SSD TB TV UHD US USA USB USDA UV XL'.split(
    ' ',
  ),
);

function formatWord(word: string, isFirstWord: boolean): string {
  const lowerCaseWord = word.toLowerCase();
  if (ACRONYMS.has(word)) return word;
  if (!isFirstWord && LOWER_CASE_WORDS.has(lowerCaseWord)) return lowerCaseWord;
  if (/\d/.test(word)) {
    const unit = lowerCaseWord.replace(/^\d+/, '');
    return LOWER_CASE_WORDS.has(unit) && unit.length > 1 ? lowerCaseWord : word;
  }
  return word.charAt(0) + lowerCaseWord.slice(1);
}

/**
 * Converts "ACME LED LAMP 2 PK" to "Acme LED Lamp 2 pk". Model numbers and words that already contain a
 * lower-case letter are unchanged.
 */
export function toReadableCase(description: string): string {
  return description.replace(/[\dA-Za-zÀ-ÖØ-öø-ÿ]+(?:['’][A-Za-z]+)?/g, (word, offset: number) =>
    word === word.toUpperCase() ? formatWord(word, offset === 0) : word,
  );
}
