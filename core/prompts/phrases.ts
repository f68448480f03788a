import { pick, type Random } from './chance';

/** What amateurs send in a contact. `#` stands for a detail. */
const PHRASES = {
  cq: { text: 'CQ DE #', details: 'callSign' },
  qrz: { text: 'QRZ DE #', details: 'callSign' },
  over: { text: 'DE # K', details: 'callSign' },
  report: {
    text: 'UR RST #',
    details: ['599', '589', '579', '569', '559', '449', '339'],
  },
  name: {
    text: 'NAME #',
    details: ['ANN', 'BOB', 'EVA', 'JIM', 'MAX', 'OLGA', 'RAJ', 'YUKI', 'ZOE'],
  },
  place: {
    text: 'QTH #',
    details: [
      'OSLO',
      'PARIS',
      'TOKYO',
      'LIMA',
      'CAIRO',
      'QUEBEC',
      'TEXAS',
      'DELHI',
    ],
  },
  power: { text: 'PWR # W', details: ['5', '10', '25', '50', '100', '400'] },
  weather: {
    text: 'WX #',
    details: ['SUNNY', 'CLOUDY', 'WINDY', 'COLD', 'WARM', 'FOGGY'],
  },
  morning: { text: 'GM OM', details: [''] },
  thanks: { text: 'TNX FER QSO', details: [''] },
  howCopy: { text: 'HW CPY', details: [''] },
  slower: { text: 'PSE QRS', details: [''] },
  again: { text: 'PSE AGN', details: [''] },
  received: { text: 'R R FB', details: [''] },
  goodbye: { text: '73 ES CUL', details: [''] },
  thanksGoodbye: { text: 'TU 73', details: [''] },
} as const;

type PhraseName = keyof typeof PHRASES;

export interface Meaning {
  readonly phrase: PhraseName;
  readonly detail: string;
}

export function contactPhrase(
  callSign: string,
  random: Random,
): { readonly text: string; readonly meaning: Meaning } {
  const phrase = pick(Object.keys(PHRASES) as PhraseName[], random);
  const { text, details } = PHRASES[phrase];
  const detail = details === 'callSign' ? callSign : pick(details, random);
  return { text: text.replace('#', detail), meaning: { phrase, detail } };
}
