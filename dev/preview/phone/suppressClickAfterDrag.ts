const MAX_TAP_DISTANCE_PIXELS = 10;

/** On a phone a swipe cancels the press. A mouse still clicks an element that moved along with it. */
export function suppressClickAfterDrag(): void {
  let downEvent: PointerEvent | undefined;
  addEventListener('pointerdown', event => (downEvent = event), {
    capture: true,
  });
  addEventListener(
    'click',
    event => {
      // A click from the keyboard has a `detail` of 0.
      const isDrag =
        downEvent &&
        event.detail > 0 &&
        Math.hypot(event.x - downEvent.x, event.y - downEvent.y) >
          MAX_TAP_DISTANCE_PIXELS;
      if (isDrag) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
