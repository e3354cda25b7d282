import { type Radar, RADARS, STATE_NAMES } from './catalogue';
import radarTowns from './radarTowns.json';

export interface RadarMatch {
  radar: Radar;
  /** The town that matched, where the radar's own name and state did not. */
  townName?: string;
}

/** The larger towns that each radar is nearest to, from GeoNames (CC BY 4.0). */
const TOWN_NAMES_BY_RADAR_ID: Partial<Record<string, string[]>> = radarTowns;

/** The towns that are not in the state of their nearest radar. */
const STATE_BY_BORDER_TOWN: Partial<Record<string, Radar['state']>> = {
  Albury: 'NSW',
  'Byron Bay': 'NSW',
  'Tweed Heads': 'NSW',
  Hamilton: 'VIC',
  Portland: 'VIC',
  Warrnambool: 'VIC',
};

const RADARS_BY_NAME = [...RADARS].sort((first, second) => first.name.localeCompare(second.name));

type WordMatcher = (queryWord: string, word: string) => boolean;

const matchPrefix: WordMatcher = (queryWord, word) => word.startsWith(queryWord);

const matchPrefixOrState: WordMatcher = (queryWord, word) =>
  queryWord.toUpperCase() in STATE_NAMES ? word === queryWord : matchPrefix(queryWord, word);

/** An apostrophe joins ("Captain's"); other punctuation separates. "Mt" becomes "mount". */
function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .replace(/\bmt\b/g, 'mount')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Drops "radar", also while it is being typed after a name. */
function getQueryWords(query: string): string[] {
  return splitWords(query).filter(
    (word, index) => word !== 'radar' && !(index > 0 && 'radars'.startsWith(word)),
  );
}

function matchRadar(radar: Radar, queryWords: string[], matchWord: WordMatcher): RadarMatch | null {
  function getUnmatchedWords(name: string, state: Radar['state']): string[] {
    const words = splitWords(`${name} ${state} ${STATE_NAMES[state]}`);
    return queryWords.filter((queryWord) => !words.some((word) => matchWord(queryWord, word)));
  }

  function isTownMatch(townName: string): boolean {
    const state = STATE_BY_BORDER_TOWN[townName] ?? radar.state;
    const isTownNeeded = getUnmatchedWords(radar.name, state).length > 0;
    return isTownNeeded && getUnmatchedWords(`${townName} ${radar.name}`, state).length === 0;
  }

  if (getUnmatchedWords(radar.name, radar.state).length === 0) return { radar };
  const townName = TOWN_NAMES_BY_RADAR_ID[radar.id]?.find(isTownMatch);
  return townName ? { radar, townName } : null;
}

/**
 * Returns, sorted by name, the radars for which every word of `query` starts a word of the radar's name,
 * its state or one of its towns. A state abbreviation matches only as a whole word.
 */
export function searchRadars(query: string): RadarMatch[] {
  const queryWords = getQueryWords(query);
  const findMatches = (matchWord: WordMatcher): RadarMatch[] =>
    RADARS_BY_NAME.flatMap((radar) => matchRadar(radar, queryWords, matchWord) ?? []);

  const matches = findMatches(matchPrefixOrState);
  // In "wagga wa", the last word is unfinished and not a state.
  return matches.length > 0 ? matches : findMatches(matchPrefix);
}
