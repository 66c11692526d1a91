// Text as people type and paste it.

const LINE_BREAK = /\r\n?|[\v\f\x85\p{Zl}\p{Zp}]/gu;

// Word's bullets are private-use characters of its symbol fonts.
const PRIVATE_BULLET = /^\p{Co}|(?<=\s)\p{Co}(?=\s)/gmu;

// An emoji, which needs its joiners, selectors and tags; or else what draws as
// nothing or as a box. U+FFFC stands where a pasted picture was.
const EMOJI_OR_UNSEEN =
  /([#*\d]\uFE0F\u20E3|(?:\p{Extended_Pictographic}[\p{Emoji_Modifier}\uFE0F]?(?:[\u{E0020}-\u{E007E}]{1,8}\u{E007F})?(?:\u200D(?=\p{Extended_Pictographic}))?)+|[\t\n])|[\p{Default_Ignorable_Code_Point}\p{Noncharacter_Code_Point}\p{Cc}\p{Cf}\p{Cs}\p{Co}\uFFFC]/gu;

export const cleanText = (text: string): string =>
  text
    .replace(LINE_BREAK, '\n')
    .replace(PRIVATE_BULLET, '•')
    .replace(EMOJI_OR_UNSEEN, '$1')
    .trim()
    .normalize('NFC');

export const cleanLine = (text: string): string =>
  cleanText(text).replace(/\s+/g, ' ');

/** What is left to compare once accents, case and punctuation are gone. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim()
    .toLowerCase();

const collator = new Intl.Collator('pt-BR', { numeric: true });

export const compareText = (a: string, b: string): number =>
  collator.compare(a, b);

// Legislators' names often begin with an office or a trade.
const TITLE =
  /^(dep|dra?|sra?|profa?|exm[oa]|(ex )?deputad[oa]|estadual|distrital|(douto|professo|pasto|senho)ra?|delegad[oa]|coronel|major|capita|capitao|tenente|sargento|cabo|soldado|padre|bisp[oa])$/;
const ABBREVIATION = /[.ªº]$/;

export function firstName(name: string): string {
  const words = name.split(/ |(?<=\.)/);
  return (
    words.find(
      (word) => word && !ABBREVIATION.test(word) && !TITLE.test(foldText(word))
    ) ?? name
  );
}
