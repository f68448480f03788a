import { execFileSync } from 'node:child_process';

import { NO_PROGRESS } from '@/core/records/progress';

import { creditDay, streakOn, xpOn } from './streak';

const activeOn = (lastActiveDate) => ({
  ...NO_PROGRESS,
  totalXp: 500,
  streak: 3,
  bestStreak: 3,
  xpToday: 40,
  lastActiveDate,
});

/** Jest cannot change its own time zone, so a process in that zone is asked. */
function calendarIn(TZ, moments) {
  const script = `
    const calendar = require('./core/course/calendar.ts');
    const moments = ${JSON.stringify(moments)}.map((text) => new Date(text));
    console.log(JSON.stringify({
      dates: moments.map(calendar.localDateOf),
      hoursLeft: moments.map((moment) => calendar.msUntilMidnight(moment) / 3600000),
    }));`;
  const output = execFileSync(
    process.execPath,
    ['-r', 'tsx/cjs', '-e', script],
    { env: { ...process.env, TZ } },
  );
  return JSON.parse(String(output));
}

const streakAfter = (dates) =>
  dates.reduce((progress, date) => creditDay(progress, date, 10), NO_PROGRESS)
    .streak;

describe('a lesson', () => {
  it('makes the streak 1 if it is the first ever', () => {
    expect(creditDay(NO_PROGRESS, '2027-01-06', 0)).toMatchObject({
      streak: 1,
      bestStreak: 1,
      lastActiveDate: '2027-01-06',
    });
  });

  it.each([
    [
      'adds 1 after yesterday',
      '2027-01-05',
      { streak: 4, bestStreak: 4, xpToday: 10, lastActiveDate: '2027-01-06' },
    ],
    ['adds only XP on the same day', '2027-01-06', { streak: 3, xpToday: 50 }],
    [
      'starts again after a missed day',
      '2027-01-04',
      { streak: 1, bestStreak: 3, xpToday: 10 },
    ],
    [
      'keeps streak and date when the clock went backwards',
      '2027-01-08',
      { streak: 3, lastActiveDate: '2027-01-08' },
    ],
    [
      'brings back a date more than two days ahead',
      '2027-01-09',
      { streak: 3, xpToday: 10, lastActiveDate: '2027-01-06' },
    ],
  ])('%s', (_, last, expected) => {
    expect(creditDay(activeOn(last), '2027-01-06', 10)).toMatchObject({
      totalXp: 510,
      ...expected,
    });
  });
});

describe('days are calendar days', () => {
  it('across both daylight-saving changes in Berlin', () => {
    const { dates, hoursLeft } = calendarIn('Europe/Berlin', [
      '2026-03-29T00:00+01:00',
      '2026-03-30T00:10+02:00',
      '2026-10-25T00:00+02:00',
      '2026-10-26T23:50+01:00',
    ]);
    expect(dates).toEqual([
      '2026-03-29',
      '2026-03-30',
      '2026-10-25',
      '2026-10-26',
    ]);
    expect([
      streakAfter(dates.slice(0, 2)),
      streakAfter(dates.slice(2)),
    ]).toEqual([2, 2]);
    expect([hoursLeft[0], hoursLeft[2]]).toEqual([23, 25]);
  });

  it('a second either side of midnight, in a new year', () => {
    const { dates } = calendarIn('America/Los_Angeles', [
      '2026-12-31T23:59:59-08:00',
      '2027-01-01T00:00:00-08:00',
    ]);
    expect(dates).toEqual(['2026-12-31', '2027-01-01']);
    expect(streakAfter(dates)).toBe(2);
  });

  it('through a flight east over the date line', () => {
    const before = calendarIn('Pacific/Auckland', [
      '2027-01-05T12:00Z',
      '2027-01-06T12:00Z',
    ]).dates;
    const after = calendarIn('Pacific/Honolulu', [
      '2027-01-06T23:00Z',
      '2027-01-07T23:00Z',
      '2027-01-08T23:00Z',
    ]).dates;
    expect([...before, after[0]]).toEqual([
      '2027-01-06',
      '2027-01-07',
      '2027-01-06',
    ]);
    expect(streakAfter([...before, after[0]])).toBe(2);
    expect(streakAfter([...before, ...after])).toBe(3);
  });
});

it.each([
  ['2027-01-06', 3, 40],
  ['2027-01-05', 3, 0],
  ['2027-01-04', 0, 0],
  ['2027-01-07', 3, 0],
])(
  'shows, when last active on %s, a streak of %i and %i XP today',
  (last, streak, xp) => {
    expect([
      streakOn(activeOn(last), '2027-01-06'),
      xpOn(activeOn(last), '2027-01-06'),
    ]).toEqual([streak, xp]);
  },
);
