import { paddleMark, type Contacts, type Lever } from '@/core/keying/controls';
import type { KeyEvent } from '@/core/keying/events';
import type { PaddleSetup } from '@/core/keying/iambic';
import type { MorseMark } from '@/core/morse/table';
import { patternSpans } from '@/core/morse/timing';
import type { Outputs } from '@/core/outputs/outputs';
import { keyOutputs } from '@/services/outputs';
import { tones } from '@/services/tones';

import { createPaddleSender } from './paddleSender';

interface Setup extends PaddleSetup {
  readonly swapped: boolean;
  /** What a press drives besides the tone. Null when it must drive nothing at all. */
  outputs(): Outputs | null;
  accepts(): boolean;
  send(event: KeyEvent): void;
}

/** The straight key, the paddles and the buttons, joined to the outputs. */
interface Instrument extends Contacts {
  mark(mark: MorseMark): void;
}

export function createInstrument(setup: Setup): Instrument {
  const { dotMs, accepts, send } = setup;
  /** All that hold a lever close one contact, so an overlap is one element. */
  const holders: Record<Lever, Set<string | number>> = {
    key: new Set(),
    left: new Set(),
    right: new Set(),
  };
  const watchers = new Map<(held: boolean) => void, Lever>();
  let sounding = false;
  let buttonTones: (() => void)[] = [];
  let buttonsBusyUntilMs = 0;

  const paddles = createPaddleSender(setup, {
    sound: ({ durationMs }) =>
      setup.outputs() ? tones.keyElement(durationMs, dotMs) : () => undefined,
    show(durationMs) {
      const outputs = setup.outputs();
      if (outputs) keyOutputs.element(outputs, { startMs: 0, durationMs });
    },
    send,
  });

  function notify(lever: Lever, held: boolean): void {
    for (const [onChange, watched] of watchers) {
      if (watched === lever) onChange(held);
    }
  }

  function silence(atMs?: number): void {
    if (!sounding) return;
    sounding = false;
    tones.keyUp(atMs);
    keyOutputs.up();
  }

  function move(lever: Lever, down: boolean, atMs: number): void {
    if (lever !== 'key') {
      return paddles.move({
        mark: paddleMark(lever, setup.swapped),
        down,
        atMs,
      });
    }
    // Sound first: nothing that renders may come between finger and tone.
    const outputs = down && setup.outputs();
    if (outputs) {
      tones.keyDown(atMs);
      keyOutputs.down(outputs);
      sounding = true;
    } else {
      silence(atMs);
    }
    send({ type: down ? 'down' : 'up', atMs });
  }

  return {
    down(lever, holder, atMs) {
      if (holders[lever].has(holder) || !accepts()) return;
      if (holders[lever].add(holder).size > 1) return;
      move(lever, true, atMs);
      notify(lever, true);
    },

    up(lever, holder, atMs) {
      if (!holders[lever].delete(holder) || holders[lever].size > 0) return;
      move(lever, false, atMs);
      notify(lever, false);
    },

    cancel() {
      const keyHeld = holders.key.size > 0;
      for (const held of Object.values(holders)) held.clear();
      for (const withdraw of buttonTones.splice(0)) withdraw();
      paddles.cancel();
      if (sounding) silence();
      else keyOutputs.up();
      if (keyHeld) send({ type: 'cancel' });
      for (const onChange of watchers.keys()) onChange(false);
    },

    watch(lever, onChange) {
      watchers.set(onChange, lever);
      return () => void watchers.delete(onChange);
    },

    mark(mark) {
      if (!accepts()) return;
      const outputs = setup.outputs();
      if (outputs) {
        // Quick taps wait their turn, so that each is heard at its full length.
        const nowMs = performance.now();
        const waitMs = Math.max(0, buttonsBusyUntilMs - nowMs);
        const [span] = patternSpans(mark, dotMs, waitMs);
        if (waitMs === 0) buttonTones = [];
        buttonTones.push(tones.keyElement(span.durationMs, dotMs));
        keyOutputs.element(outputs, span);
        buttonsBusyUntilMs = nowMs + waitMs + span.durationMs + dotMs;
      }
      send({ type: 'mark', mark });
    },
  };
}
