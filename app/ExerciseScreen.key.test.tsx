import { screen } from '@testing-library/react-native';

import { idealHand, timesOf } from '@/test/hands';
import { key, lastHeard, launch, tap, tones, wait } from '@/test/phone';
import { putFinger } from '@/test/touchScreen';

const SLOW = { ...idealHand(190), wordGapMs: 1500 };

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const asked = () => (lastHeard() === '--' ? 'M' : 'K');

async function startLesson(skip = true) {
  await launch();
  await tap('Start lesson');
  if (skip) await tap('Skip');
  await wait(1000);
}

it('offers to match a slow hand in the introduction, and then reads it', async () => {
  await startLesson(false);
  await key(...timesOf('K K', SLOW));
  await tap('Match my hand');
  await tap('Skip');
  await wait(1000);
  expect(tones.log.played.at(-1).spans[0].durationMs).toBe(240);
  await key(...timesOf(asked(), SLOW));
  shows('Correct');
});

it('offers it after wrong verdicts', async () => {
  await startLesson();
  await key(...timesOf('K', SLOW));
  await wait(5000);
  await key(...timesOf('K', SLOW));
  shows('Wrong');
  shows(/dots read as dashes/);
  shows('Match my hand');
});

it('takes an answer from a key that bounces, beside a resting thumb', async () => {
  await startLesson();
  putFinger('answered');
  const timesMs = timesOf(asked(), { ...idealHand(80), wordGapMs: 1500 });
  await key(...timesMs.flatMap((ms, at) => (at % 2 ? [ms] : [2, 2, ms, 3, 1])));
  shows('Correct');
});

it('takes an answer from the paddles', async () => {
  await startLesson();
  await tap('Paddles');
  const squeezed = asked() === 'K';
  const liftDash = putFinger('paddle-dash');
  await wait(100);
  if (squeezed) putFinger('paddle-dot')();
  await wait(450);
  liftDash();
  await wait(1800);
  shows('Correct');
});
