import '@/i18n';

import { getI18n } from 'react-i18next';

import { TOKENS } from '@/core/morse/table';

import { percentText, spokenToken } from './wording';

const { t } = getI18n();

it('never rounds a failed score up to the pass mark', () => {
  expect(percentText(t, 43 / 48)).toBe('89%');
});

it('keeps every whole percentage', () => {
  for (let percent = 0; percent <= 100; percent++)
    expect(percentText(t, percent / 100)).toBe(`${percent}%`);
});

it('gives every token a spoken name of its own', () => {
  const names = TOKENS.map((token) => spokenToken(t, token));
  expect(names).toEqual(
    expect.arrayContaining(['K', 'question mark', 'prosign SK']),
  );
  expect(new Set(names.filter((name) => /^[\w ]+$/.test(name))).size).toBe(
    TOKENS.length,
  );
});
