import * as fc from 'fast-check';

import { signsOf } from '@/core/morse/signs';

import { blocksOf, linesText, runsOf, sameCopy } from './copy';

const lineOf = (text) => signsOf(text).map((sign) => ({ sign, unsure: false }));
const longLine = fc
  .array(fc.constantFrom('PARIS ', 'E ', '<SK> ', 'X'.repeat(300)), {
    maxLength: 30,
    size: 'max',
  })
  .map((words) => lineOf(words.join('')));

it('cuts a line into short blocks that hold all of it', () => {
  fc.assert(
    fc.property(longLine, (line) => {
      const blocks = blocksOf(line);
      expect(sameCopy(blocks.flat(), line)).toBe(true);
      expect(
        blocks.filter(({ length }) => length === 0 || length > 800),
      ).toEqual([]);
    }),
  );
});

it('changes only the last block as a line grows', () => {
  fc.assert(
    fc.property(longLine, longLine, (line, more) => {
      const before = blocksOf(line).slice(0, -1);
      const after = blocksOf([...line, ...more]);
      expect(before.every((block, at) => sameCopy(block, after[at]))).toBe(
        true,
      );
    }),
  );
});

it('cuts between words', () => {
  const blocks = blocksOf(lineOf('PARIS '.repeat(200)));
  expect(blocks.map(([{ sign }]) => sign)).toEqual(['P', 'P', 'P']);
});

it('copies each line on a line of its own', () => {
  expect(linesText([lineOf('CQ CQ '), lineOf('73 <SK> ')])).toBe(
    'CQ CQ\n73 <SK>',
  );
});

it('gives each unknown pattern a run of its own', () => {
  const unknown = { sign: null, unsure: true };
  expect(runsOf([...lineOf('A?'), unknown, unknown])).toEqual([
    { kind: 'sure', text: 'A?' },
    { kind: 'unknown', text: '?' },
    { kind: 'unknown', text: '?' },
  ]);
});
