import { inspect } from 'node:util';

/** Valid numbers cannot carry the text prefix. These occur in no timestamp and no template. */
export const NUMBER_MARKERS = {
  Volume: '918273.64',
  Height: '187.63',
  Weight: '93.47',
  Cigarettes: '61.83',
  'Smoked for': '62.91',
  'Net QRS in I': '71.39',
  'Net QRS in aVF': '83.17',
};

/** The inputs of these scores are small integers, so their report lines serve as markers. */
const SCORE_MARKERS = ['NEWS2: 6', 'GCS: 14', 'LAMS: 4'];

const MARKER_PATTERN = new RegExp(
  ['marker_[a-z0-9]+_', ...Object.values(NUMBER_MARKERS), ...SCORE_MARKERS].join('|').replaceAll('.', '\\.'),
  'g',
);

export function createMarker(name: string): string {
  return `marker_${name.toLowerCase().replace(/\W/g, '')}_`;
}

/** Marks data that is not patient data and is put in every searched location, to prove that the search works. */
export const CONTROL_MARKER = createMarker('control');

/** Returns the distinct markers in `content`, sorted. Decode bytes to a string first. */
export function findMarkers(content: unknown): string[] {
  const text = inspect(content, { depth: null, maxArrayLength: null, maxStringLength: null });
  return [...new Set(text.match(MARKER_PATTERN))].sort();
}
