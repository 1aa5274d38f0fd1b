const MODAL_SELECTOR = '[aria-modal]';

/**
 * After a touch, a browser emulates a click on whatever is then under the finger. If a tap gesture
 * has just opened a sheet, that is its backdrop, which closes it. A device delivers a touch only to
 * the view where it began, so the preview drops that click.
 */
export const suppressEmulatedClicks = () =>
  document.addEventListener('touchend', (event) => {
    const isCoveredByModal =
      document.querySelector(MODAL_SELECTOR) && !event.target.closest(MODAL_SELECTOR);
    if (isCoveredByModal && event.cancelable) event.preventDefault();
  });
