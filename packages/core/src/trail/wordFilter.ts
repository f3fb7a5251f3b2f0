import { foldText } from '../common';
import { ABUSIVE_WORD_PATTERNS } from './abusiveWords';

const PATTERNS = Object.values(ABUSIVE_WORD_PATTERNS).flatMap((patterns) => patterns.split(/\s+/));
const ABUSIVE_WORD = new RegExp(`^(${PATTERNS.join('|')})$`);

const LETTERS_BY_SYMBOL: Partial<Record<string, string>> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '7': 't',
  '@': 'a',
  $: 's',
};

/** Matches whole words, also when they have digits for letters or stretched vowels. */
export function containsAbusiveWord(text: string): boolean {
  return foldText(text)
    .replace(/[\d@$]/g, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol)
    .replace(/([aeiou])\1+/g, '$1')
    .split(/[^a-zß]+/)
    .some((word) => ABUSIVE_WORD.test(word));
}
