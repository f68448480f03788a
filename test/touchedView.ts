/** A view with a place on screen, as both React Native and a browser describe one. */
export function touchedView([left, top, right, bottom], parentElement = null) {
  const view = {
    parentElement,
    box: { left, top, right, bottom },
    getBoundingClientRect: () => view.box,
    contains: (other) =>
      other !== null && (other === view || view.contains(other.parentElement)),
    remove() {
      view.parentElement = null;
      view.box = { left: 0, top: 0, right: 0, bottom: 0 };
    },
  };
  return view;
}
