import { foldDigraphs } from './normalizeText';

function mapSpellings(groups: string[][]): Map<string, string> {
  return new Map(
    groups.flatMap(group =>
      group.map(spelling => [foldDigraphs(spelling), foldDigraphs(group[0])]),
    ),
  );
}

/** Whole words. The first spelling of a group is the canonical one. */
const ABBREVIATIONS = mapSpellings([
  ['hauptbahnhof', 'hbf'],
  ['abzweig', 'abzw', 'abzweigung'],
  ['st', 'street', 'sankt', 'saint'],
  ['dr', 'drive', 'doktor'],
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['road', 'rd'],
  ['centre', 'center', 'ctr'],
  // Norwegian definite forms that differ by more than one typo.
  ['bibliotek', 'biblioteket'],
  ['lufthavn', 'lufthavnen'],
  ['radhus', 'radhuset'],
  ['slott', 'slottet'],
  ['stasjon', 'stasjonen'],
  ['sykehus', 'sykehuset'],
]);

/** Words that are written both joined to the preceding word and apart from it. */
const SUFFIXES = mapSpellings([
  ['strasse', 'str'],
  ['platz', 'pl', 'plass', 'plassen'],
  ['bahnhof', 'bhf', 'bf'],
  ['gate', 'gata', 'gaten', 'gt'],
  ['vei', 'veien', 'veg', 'vegen', 'vn'],
  ['klinik', 'klinikum'],
  ['museum', 'museet'],
  ['allee'],
  ['gasse'],
  ['weg'],
]);
const COMPOUND_PATTERN = new RegExp(
  `(?<=..)(?:${[...SUFFIXES.keys()].join('|')})$`,
);

export function isSuffixWord(word: string): boolean {
  return SUFFIXES.has(word);
}

/** Splits a folded token into canonical words: `marktpl` gives `markt` and `platz`. */
export function canonicalizeToken(token: string): string[] {
  const word = SUFFIXES.get(token) ?? ABBREVIATIONS.get(token) ?? token;
  const suffixIndex = word.search(COMPOUND_PATTERN);
  return suffixIndex < 0
    ? [word]
    : [
        word.slice(0, suffixIndex),
        ...canonicalizeToken(word.slice(suffixIndex)),
      ];
}
