import { MESSAGE_LIMIT, messageLength } from './message';

it.each(['E', 'e\u0301', '👍🏽', '👩🏽‍❤️‍💋‍👨🏿'])('counts %s as one character', (one) => {
  expect(messageLength(one.repeat(MESSAGE_LIMIT))).toBe(MESSAGE_LIMIT);
});

it.each([500, 20_000])(
  'does not count a letter under %i accents as one',
  (accents) => {
    expect(messageLength(`e${'\u0301'.repeat(accents)}`)).toBe(accents + 1);
  },
);
