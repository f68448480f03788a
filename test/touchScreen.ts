import { act, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

/** Jest lays nothing out, so these are the places of what is touched. */
const BOXES = {
  key: { x: 16, y: 420, width: 358, height: 360 },
  'paddle-dot': { x: 16, y: 420, width: 175, height: 360 },
  'paddle-dash': { x: 199, y: 420, width: 175, height: 360 },
};
const ELSEWHERE = { x: 0, y: 0, width: 10, height: 10 };

let fingers = [];
let responder = null;

beforeEach(() => {
  loseFingers();
  View.prototype.measure = function (report) {
    const { x, y, width, height } = BOXES[this.props.testID] ?? ELSEWHERE;
    report(0, 0, width, height, x, y);
  };
});

function pathFrom(view) {
  const path = [];
  for (let at = view; at; at = at.parent) {
    if (typeof at.type === 'string') path.push(at);
  }
  return path;
}

/** One responder a gesture, and then the plain event, which bubbles. */
function dispatch(phase, changed, timestamp) {
  const changedTouches = changed.map((finger) => ({ ...finger, timestamp }));
  const [{ view }] = changed;
  const event = {
    nativeEvent: { ...changedTouches[0], changedTouches, touches: fingers },
  };
  act(() => {
    if (phase === 'Start' && !responder) {
      for (const { type, props } of pathFrom(view)) {
        // The double-tap guard measures views, and has tests of its own.
        if (type === 'View' && props.onTouchCancel)
          props.onStartShouldSetResponderCapture?.(event);
      }
      responder = pathFrom(view).find(({ props }) =>
        props.onStartShouldSetResponder?.(event),
      );
      if (responder?.props.testID in BOXES)
        responder.props.onResponderGrant(event);
    }
    if (fingers.length === 0) responder = null;
    for (const { props } of pathFrom(view)) props[`onTouch${phase}`]?.(event);
  });
}

/** The hardware's clock counts from boot, and is not the wall clock. */
const hardwareNow = () => Date.now() % 1e9;

/**
 * Puts a finger on a view, and returns what lifts it. As in Android's
 * JSTouchDispatcher, a later finger there has the first one's target.
 */
export function putFinger(testID, timestamp = hardwareNow()) {
  const { x, y, width, height } = BOXES[testID] ?? ELSEWHERE;
  const first = Platform.OS === 'android' ? fingers[0] : undefined;
  const finger = {
    identifier: [0, 1, 2].find((id) =>
      fingers.every((f) => f.identifier !== id),
    ),
    pageX: x + width / 2,
    pageY: y + height / 2,
    view:
      first?.view ??
      screen.getByTestId(testID, { includeHiddenElements: !(testID in BOXES) }),
  };
  fingers = [...fingers, finger];
  dispatch('Start', [finger], timestamp);
  return (liftedAt = hardwareNow()) => {
    fingers = fingers.filter((other) => other !== finger);
    dispatch('End', [finger], liftedAt);
  };
}

/** All fingers lift, and the app is not told. */
export function loseFingers() {
  fingers = [];
  responder = null;
}

/** The system takes the gesture away. */
export function cancelFingers() {
  const changed = fingers;
  fingers = [];
  dispatch('Cancel', changed, hardwareNow());
}
