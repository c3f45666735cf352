import { canonicalizeToken, isSuffixWord } from './canonicalizeToken';
import { foldDigraphs, isNumericToken, splitIntoTokens } from './normalizeText';

/** A word mask has 16 bits; later words are ignored. */
const MAX_WORD_COUNT = 16;

export interface Term {
  text: string;
  /** Bit `n` is set when the term covers `words[n]`. */
  wordMask: number;
  /**
   * `word`: a canonical word, or one joined to its suffix (`marktplatz`).
   * `variant`: any other two adjacent words, or a token before canonicalization.
   * `unfolded`: a token with its digraphs (`neuenheim`).
   */
  kind: 'word' | 'variant' | 'unfolded';
}

export interface AnalyzedText {
  words: string[];
  terms: Term[];
}

/** Names and queries take the same analysis, so equivalent spellings share their terms. */
export function analyzeText(text: string): AnalyzedText {
  const words: string[] = [];
  const terms: Term[] = [];

  function appendWord(word: string): number {
    const previousWord = words.at(-1);
    const wordMask = 1 << (words.push(word) - 1);
    terms.push({ text: word, wordMask, kind: 'word' });
    if (
      previousWord &&
      !isNumericToken(previousWord) &&
      !isNumericToken(word)
    ) {
      terms.push({
        text: previousWord + word,
        wordMask: wordMask | (wordMask >> 1),
        kind: isSuffixWord(word) ? 'word' : 'variant',
      });
    }
    return wordMask;
  }

  for (const token of splitIntoTokens(text)) {
    const foldedToken = foldDigraphs(token);
    const tokenWords = canonicalizeToken(foldedToken);
    if (words.length + tokenWords.length > MAX_WORD_COUNT) {
      break;
    }
    const wordMask = tokenWords.reduce(
      (mask, word) => mask | appendWord(word),
      0,
    );
    if (foldedToken !== tokenWords.join('')) {
      terms.push({ text: foldedToken, wordMask, kind: 'variant' });
    }
    if (token !== foldedToken) {
      terms.push({ text: token, wordMask, kind: 'unfolded' });
    }
  }
  return { words, terms };
}
