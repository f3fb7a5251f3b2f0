import { once } from 'es-toolkit';
// Metro cannot load this package's ES module wrapper.
import obscenity = require('obscenity');
import { foldText } from '../common';
import { ABUSIVE_WORD_PATTERNS } from './abusiveWords';

const {
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
} = obscenity;

const getMatchers = once(() => {
  const blacklistedTerms = Object.values(ABUSIVE_WORD_PATTERNS)
    .flatMap((patterns) => patterns.split(/\s+/))
    .map((pattern, id) => ({ id, pattern: parseRawPattern(pattern) }));
  const blacklistMatcherTransformers = [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    // Double consonants stay, because they distinguish words such as "cazo" and "cazzo".
    collapseDuplicatesTransformer({
      defaultThreshold: 2,
      customThresholds: new Map(Array.from('aeiou', (vowel) => [vowel, 1])),
    }),
  ];
  // The transformers read some punctuation as letters, so the plain text is matched as well.
  return [
    new RegExpMatcher({ blacklistedTerms }),
    new RegExpMatcher({ blacklistedTerms, blacklistMatcherTransformers }),
  ];
});

export function containsAbusiveWord(text: string): boolean {
  const foldedText = foldText(text);
  return getMatchers().some((matcher) => matcher.hasMatch(foldedText));
}
