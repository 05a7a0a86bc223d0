import type { Sentence } from '../indexing/item-text';

const CONNECTIVE_START_PATTERN =
  /^\W*(and|but|or|nor|so|yet|for|then|thus|hence|therefore|however|indeed|also|again|now|still|instead|otherwise|besides|moreover|further|nevertheless|likewise|accordingly|consequently|finally|second(ly)?|third(ly)?|fourth(ly)?|next|meanwhile|afterwards?|yes|here|neither|both|another|because|in (short|fact|other words|like manner)|on the (contrary|other hand)|after all|at length|even so)\b/i;
const PRONOUN_START_PATTERN =
  /^\W*((\w+ )?(this|that|these|those(?! who)|such|he(?! who| that)|she|they|his|her|their|its|them)|it(?! is (\w+ ){1,4}(to|that)\b)|the (other|rest|first|second|third|last|same))\b/i;
const BACK_REFERENCE_PATTERN =
  /\b(the (former|latter)|aforesaid|above[- ]mentioned|as (I|we) (have )?said|therefore|however|does otherwise)\b|, then,/i;
const EXAMPLE_PATTERN =
  /\b([Ff]or (example|instance)|[Ss]uppose|[Ii]magine|an (example|instance)|(I|[Ww]e) (once|remember)|[Oo]ne (day|morning|evening|night)|[Oo]n one occasion)\b/;
const PAST_TENSE_PATTERN =
  /\b(was|were|had|did|went|came|took|told|gave|saw|began|became|asked|seemed|appeared|felt|spent|(must|would|could|might) have|that (morning|day|night|evening)|(I|we|he|she|they|who) (\w+[^e]ed|said|wrote|held|made|sent|found|thought|knew|kept|left))\b/i;

/** True when the sentence continues or refers to the one before it. */
export function dependsOnContext({ text, isStartCut }: Pick<Sentence, 'text' | 'isStartCut'>): boolean {
  return (
    isStartCut ||
    /^\p{Ll}/u.test(text) ||
    [CONNECTIVE_START_PATTERN, PRONOUN_START_PATTERN, BACK_REFERENCE_PATTERN].some((pattern) => pattern.test(text))
  );
}

export function isNarrative({ text }: Sentence): boolean {
  return PAST_TENSE_PATTERN.test(text);
}

export function isExample(sentence: Sentence): boolean {
  return EXAMPLE_PATTERN.test(sentence.text) || isNarrative(sentence);
}

export function hasBalancedQuotes(text: string): boolean {
  return text.split(/[“(]/).length === text.split(/[”)]/).length && text.split('"').length % 2 === 1;
}
