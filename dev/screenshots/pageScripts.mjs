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
 * Multiplies the size of all text except icons by `fontScale`, once for each element. The preview
 * drops maxFontSizeMultiplier, so only the limit of tab labels is reproduced.
 */
export function scaleText(fontScale) {
  const maxTabLabelScale = 1.3;
  const selector = ':is([dir=auto], input, textarea):not([data-is-scaled], [aria-hidden=true])';
  for (const element of document.querySelectorAll(selector)) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = element.closest('[role=tab]') ? Math.min(fontScale, maxTabLabelScale) : fontScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.isScaled = 'true';
  }
}
