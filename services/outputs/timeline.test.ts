import * as fc from 'fast-check';

import { endOf, paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';

import { darkenScreen, lightScreen, screenLight } from './screenLight';
import { followTimeline, freeClock } from './timeline';

beforeEach(() => jest.useFakeTimers());

/** Returns the times of the edges, which fill in as the timers run. */
function edgesOf(spans, clock, nowMs = () => performance.now()) {
  const edgesMs = [];
  followTimeline(spans, clock, {
    rise: () => edgesMs.push(nowMs()),
    fall: () => edgesMs.length % 2 === 1 && edgesMs.push(nowMs()),
  });
  return edgesMs;
}

const idealEdges = (spans) =>
  spans.flatMap((span) => [span.startMs, endOf(span)]);

it('keeps in step with a sound that starts late and runs slow', () => {
  const spans = textSpans('PARIS '.repeat(45), paceAt(15));
  const soundMs = () => 0.98 * (performance.now() - 700) - 150;
  const edgesMs = edgesOf(
    spans,
    () => (performance.now() < 700 ? null : soundMs()),
    soundMs,
  );
  jest.runAllTimers();
  const errorsMs = idealEdges(spans).map((ms, index) =>
    Math.abs(edgesMs[index] - ms),
  );
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(3);
});

it('leaves out the marks that the sound has passed while the app was held up', () => {
  let heldMs = 0;
  const soundMs = () => performance.now() + heldMs;
  const edgesMs = edgesOf(textSpans('H', paceAt(12)), soundMs, soundMs);
  jest.advanceTimersByTime(150);
  heldMs = 330;
  jest.runAllTimers();
  expect(edgesMs).toEqual([0, 100, 600, 700]);
});

it('loses no mark to a hold-up when there is no sound to keep up with', () => {
  const realNow = performance.now.bind(performance);
  const edgesMs = edgesOf(textSpans('H', paceAt(12)), freeClock(0));
  jest.advanceTimersByTime(150);
  const held = jest
    .spyOn(performance, 'now')
    .mockImplementation(() => realNow() + 330);
  jest.runAllTimers();
  held.mockRestore();
  expect(edgesMs).toEqual([0, 100, 530, 610, 710, 810, 910, 1010]);
});

it('never lights the whole screen more than three times in a second, whatever asks for it', () => {
  const flashesMs = [];
  const unwatch = screenLight.subscribe(
    (light) => light === 'whole' && flashesMs.push(performance.now()),
  );
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 400 })), (timesMs) => {
      for (const ms of timesMs) {
        lightScreen('whole');
        jest.advanceTimersByTime(ms);
        darkenScreen();
        jest.advanceTimersByTime(ms / 2);
        expect(screenLight.getState()).toBe('dark');
      }
    }),
  );
  unwatch();
  expect(flashesMs.length).toBeGreaterThan(100);
  expect(
    flashesMs.slice(3).filter((ms, index) => ms - flashesMs[index] < 1000),
  ).toEqual([]);
});
