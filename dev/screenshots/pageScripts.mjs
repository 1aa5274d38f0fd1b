// These functions run in the page, so each must be self-contained.

/** Describes each exposed control that has no accessible name or is smaller than `minimumSize`. */
export function listControlProblems(minimumSize) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const selector = ['button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // Icon glyphs are in the Unicode private use area.
      const name = (control.ariaLabel ?? control.innerText).replace(/[\p{Co}\s]+/gu, ' ').trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      return [
        !name && `a ${control.role ?? control.localName} has no accessible name`,
        Math.min(width, height) < minimumSize && `"${name.slice(0, 60)}" is ${width} x ${height}`,
      ].filter(Boolean);
    });
}

/** Returns whether no skeleton, spinner or busy button is exposed. */
export function isContentLoaded() {
  const selector = '[role=progressbar]:not([aria-valuenow]), [aria-busy=true]';
  return [...document.querySelectorAll(selector)].every((element) =>
    element.closest('[aria-hidden=true]'),
  );
}

/**
 * Stalls or fails the SQLite statements that the `{ kind, pattern }` in sessionStorage under
 * `storageKey` selects, by intercepting the messages to the SQLite worker. It also sets
 * `window.lastQueryTime`.
 */
export function installQueryInterceptor(storageKey) {
  const pollIntervalMs = 100;
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function interceptMessage(message, ...options) {
    const fault = JSON.parse(sessionStorage.getItem(storageKey));
    const isAffected =
      fault && message.type === 'prepare' && new RegExp(fault.pattern).test(message.data.source);
    if (!isAffected) {
      window.lastQueryTime = Date.now();
      postMessage.call(this, message, ...options);
    } else if (fault.kind === 'stall') {
      setTimeout(() => this.postMessage(message, ...options), pollIntervalMs);
    } else {
      const data = { id: message.id, error: 'disk I/O error' };
      this.dispatchEvent(new MessageEvent('message', { data }));
    }
  };
}

/** Returns whether the SQLite worker has received no message for `idleTimeMs`. */
export function isDatabaseIdle(idleTimeMs) {
  return Date.now() - (window.lastQueryTime ?? 0) > idleTimeMs;
}

/** Stops spinners from rotating. Without a GPU, drawing them starves the SQLite worker of CPU. */
export function stopSpinners() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('[role=progressbar] * { animation: none !important; }');
  document.adoptedStyleSheets.push(styleSheet);
}
