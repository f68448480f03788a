import { touchedView } from '@/test/touchedView';

import { createDoubleTapGuard } from './doubleTap';

const SCREEN = [0, 0, 400, 800];
const PLACE = [0, 100, 100, 150];

let guard, root, control;

beforeEach(() => {
  guard = createDoubleTapGuard();
  root = touchedView(SCREEN);
  control = touchedView(PLACE, root);
});

/** Whether a tap of 50 ms acts. */
function acts(view, atMs, x = 95, y = 145) {
  const stray = guard.down({ view, x, y, atMs });
  guard.up({ view, x, y, atMs: atMs + 50 });
  return !stray;
}

function replaceControl() {
  control.remove();
  return touchedView(PLACE, root);
}

it.each([
  [80, false],
  [449, false],
  [450, true],
])('on what took the first tap’s place, %i ms later: acts is %s', (ms, ok) => {
  acts(control, 0);
  expect(acts(replaceControl(), ms)).toBe(ok);
});

it('stops a tap on a dialog’s button that lies just beside the first', () => {
  acts(control, 0);
  const confirm = touchedView([0, 155, 100, 200], touchedView(SCREEN, root));
  expect(acts(confirm, 150, 95, 160)).toBe(false);
});

it('lets through a tap elsewhere on a new screen', () => {
  acts(control, 0);
  expect(acts(replaceControl(), 80, 20, 110)).toBe(true);
});

it('lets through the fastest presses of one control and of its neighbour', () => {
  const neighbour = touchedView([100, 100, 200, 150], root);
  expect([
    acts(control, 0),
    acts(control, 65),
    acts(neighbour, 130, 105),
    acts(control, 195),
  ]).toEqual([true, true, true, true]);
});

it('does not hold up someone who taps on after a double tap', () => {
  acts(control, 0);
  const key = replaceControl();
  expect([250, 500, 750].map((ms) => acts(key, ms))).toEqual([
    false,
    true,
    true,
  ]);
});

it('guards what replaces a key until the keying stops', () => {
  [0, 200].forEach((ms) => acts(control, ms));
  const result = replaceControl();
  expect([400, 700, 1000, 1300].some((ms) => acts(result, ms))).toBe(false);
  expect(acts(result, 1800)).toBe(true);
});

it('stops the click that ends a press on a control that has since gone', () => {
  acts(control, 0);
  const click = { x: 95, y: 145, atMs: 50 };
  expect(guard.isStrayClick({ ...click, view: control })).toBe(false);
  expect(guard.isStrayClick({ ...click, view: replaceControl() })).toBe(true);
});

it('does not take a swipe for a first tap', () => {
  guard.down({ view: control, x: 95, y: 145, atMs: 0 });
  guard.up({ view: control, x: 5, y: 145, atMs: 100 });
  expect(acts(replaceControl(), 200)).toBe(true);
});
