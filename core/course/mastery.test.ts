import { after, allRight, answer } from '@/test/lessons';

import { addDays } from './calendar';
import { confusionsIn } from './confusions';
import { NO_COURSE } from './course';
import { isDue, masteryOf, statsIn } from './mastery';

const statOf = (course, skill = 'read') =>
  statsIn(course.stats, skill).get('K');
const listened = (given, more) => ({
  kind: 'listen',
  answers: [...given].map((token) => answer('K', token, more)),
});

it.each([
  ['MMMMKKKKKK', 600, 'weak'],
  ['MMMKKKKKKK', 600, 'fair'],
  ['MMKKKKKKKK', 600, 'fair'],
  ['KKKKKKK', 600, 'fair'],
  ['KKKKKKKK', 1499, 'strong'],
  ['KKKKKKKK', 1500, 'fair'],
  ['KKKKKKKK', null, 'strong'],
  ['MMMMMMKKKKKKKKK', 600, 'strong'],
])('grades K answered as %s in %s ms as %s', (given, answerMs, mastery) => {
  expect(
    masteryOf(statOf(after(NO_COURSE, listened(given, { answerMs })))),
  ).toBe(mastery);
});

it.each([
  ['lesson', 'new', 'new'],
  ['listen', 'strong', 'new'],
  ['copyWords', 'strong', 'new'],
  ['send', 'new', 'strong'],
  ['sendWords', 'new', 'strong'],
])(
  'after a flawless %s, reading is %s and sending %s',
  (kind, ...masteries) => {
    const course = after(NO_COURSE, allRight(kind, 'K'));
    expect(
      ['read', 'send'].map((skill) => masteryOf(statOf(course, skill))),
    ).toEqual(masteries);
  },
);

it('takes a shown answer as not known', () => {
  const course = after(NO_COURSE, allRight('send', 'K', 10, { helped: true }));
  expect(masteryOf(statOf(course, 'send'))).toBe('weak');
});

it('asks a Strong character at growing intervals, which start again after a miss', () => {
  let course = after(NO_COURSE, allRight('listen', 'K'));
  const dueOn = [];
  for (let day = 0; day <= 31; day++) {
    if (isDue(statOf(course), addDays('2027-01-06', day))) dueOn.push(day);
    const endedAt = new Date(2027, 0, 6 + day, 12);
    course = after(course, { ...listened(day === 27 ? 'M' : 'K'), endedAt });
  }
  expect(dueOn).toEqual([1, 4, 11, 27, 28, 31]);
  expect(isDue(statOf(course), '2026-01-01')).toBe(true);
});

it('counts a pair confused either way, and forgets it once it is told apart', () => {
  const answers = [
    answer('K', 'R'),
    answer('R', 'K'),
    answer('S', 'U'),
    answer('M', ''),
  ];
  const course = after(NO_COURSE, { kind: 'listen', answers });
  const pairs = ({ stats }) =>
    confusionsIn(statsIn(stats, 'read')).map(
      ({ pair, times }) => pair.join('') + times,
    );
  expect(pairs(course)).toEqual(['KR2', 'SU1']);
  expect(pairs(after(course, allRight('listen', 'KR')))).toEqual(['SU1']);
});
