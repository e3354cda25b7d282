import { type Radar, RADARS, STATE_NAMES } from './catalogue';

export interface RadarGroup {
  stateName: string;
  radars: Radar[];
}

/** An apostrophe joins ("Captain's"); other punctuation separates. */
function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function getSearchWords(radar: Radar): string[] {
  const words = splitWords(`${radar.name} ${radar.state} ${STATE_NAMES[radar.state]}`);
  return words.flatMap((word) => (word === 'mt' || word === 'mount' ? ['mt', 'mount'] : word));
}

/** Returns the radars for which every word of `query` starts a word of the name or state, grouped by state. */
export function searchRadars(query: string): RadarGroup[] {
  const queryWords = splitWords(query);
  const matchingRadars = RADARS.filter((radar) => {
    const radarWords = getSearchWords(radar);
    return queryWords.every((queryWord) => radarWords.some((radarWord) => radarWord.startsWith(queryWord)));
  }).sort((first, second) => first.name.localeCompare(second.name));

  return Object.entries(STATE_NAMES)
    .map(([state, stateName]) => ({
      stateName,
      radars: matchingRadars.filter((radar) => radar.state === state),
    }))
    .filter((group) => group.radars.length > 0);
}
