import type { KeyEvent } from '@/core/keying/events';
import {
  newIambic,
  runIambic,
  stepIambic,
  type Element,
  type PaddleEvent,
  type PaddleSetup,
} from '@/core/keying/iambic';
import { endOf } from '@/core/morse/timing';

/** Sound is queued this far ahead, so that a stalled thread leaves it even. */
const AHEAD_MS = 500;

interface PaddleSink {
  /** Queues an element's tone, and returns what withdraws it. */
  sound(element: Element): () => void;
  /** An element has begun, and lasts this much longer. */
  show(leftMs: number): void;
  send(event: KeyEvent): void;
}

interface PaddleSender {
  move(event: PaddleEvent): void;
  /** Lets go of both paddles, and voids the element in progress. */
  cancel(): void;
}

interface Queued {
  readonly element: Element;
  readonly withdraw: () => void;
  sent: 'nothing' | 'down' | 'up';
}

/**
 * Runs the iambic keyer in real time. Only the paddles' timestamps decide what
 * is sent. Beyond the last of them it goes on as if they stayed as they are,
 * and takes that back if an event, however late, says otherwise.
 */
export function createPaddleSender(
  setup: PaddleSetup,
  sink: PaddleSink,
): PaddleSender {
  let iambic = newIambic(setup);
  let certain: Queued[] = [];
  let forecast: Queued[] = [];
  /** Our clock less the events', by the promptest event since the paddles rested. */
  let offsetMs = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const now = (): number => performance.now() - offsetMs;

  function takeBack(wrong: readonly Queued[]): void {
    for (const { withdraw } of wrong) withdraw();
    if (wrong.length > 0 && wrong[0].sent !== 'nothing') {
      sink.send({ type: 'cancel', fromMs: wrong[0].element.startMs });
    }
  }

  function plan(begun: readonly Element[]): void {
    const wanted = [...begun, ...runIambic(iambic, now() + AHEAD_MS).begun];
    const differsAt = forecast.findIndex(
      ({ element: { startMs, mark } }, at) =>
        startMs !== wanted[at]?.startMs || mark !== wanted[at].mark,
    );
    const wrong = differsAt < 0 ? [] : forecast.splice(differsAt);
    takeBack(wrong);
    for (const element of wanted.slice(forecast.length)) {
      forecast.push({
        element,
        withdraw: sink.sound(element),
        sent: 'nothing',
      });
    }
    certain.push(...forecast.splice(0, begun.length));
  }

  /** Sends the edges that are due, and waits for the next. */
  function report(): void {
    clearTimeout(timer);
    for (;;) {
      certain = certain.filter(({ sent }) => sent !== 'up');
      const next = certain[0] ?? forecast.find(({ sent }) => sent !== 'up');
      if (!next) return;
      const { element } = next;
      const type = next.sent === 'nothing' ? 'down' : 'up';
      const atMs = type === 'down' ? element.startMs : endOf(element);
      // Timers count whole milliseconds.
      const waitMs = Math.floor(atMs - now());
      if (waitMs > 0) {
        timer = setTimeout(tick, waitMs);
        return;
      }
      next.sent = type;
      const leftMs = endOf(element) - now();
      if (type === 'down' && leftMs > 0) sink.show(leftMs);
      sink.send({ type, atMs });
    }
  }

  function tick(): void {
    plan([]);
    report();
  }

  return {
    move(event) {
      if (!runIambic(iambic, event.atMs).iambic.element) offsetMs = Infinity;
      offsetMs = Math.min(offsetMs, performance.now() - event.atMs);
      const step = stepIambic(iambic, event);
      iambic = step.iambic;
      plan(step.begun);
      report();
    },

    cancel() {
      clearTimeout(timer);
      const left = [...certain, ...forecast].filter(
        ({ sent }) => sent !== 'up',
      );
      iambic = newIambic(setup);
      certain = [];
      forecast = [];
      takeBack(left);
    },
  };
}
