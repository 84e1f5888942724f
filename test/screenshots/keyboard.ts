const MAX_TAB_COUNT = 80;

/**
 * Presses Tab until the focus cycles, and returns a description of each fault. It then restores the
 * focus and the scroll offsets.
 */
export async function findKeyboardFaults(page) {
  const audit = await page.evaluateHandle(startFocusAudit);

  async function pressUntilCycle(key) {
    await audit.evaluate(({ startPass }) => startPass());
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
      await page.keyboard.press(key);
      if (await audit.evaluate(({ inspectFocus }) => inspectFocus())) return true;
    }
    return false;
  }

  const hasCycled = await pressUntilCycle('Tab');
  // What follows a long list is reached sooner in reverse.
  if (!hasCycled) await pressUntilCycle('Shift+Tab');
  return audit.evaluate(({ finishAudit }) => finishAudit());
}

/** Runs in the page. */
function startFocusAudit() {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'menuitem'];
  const controlSelector = `a[href], button, input, textarea, ${roles.map((role) => `[role=${role}]`)}`;
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const controls = [...scope.querySelectorAll(controlSelector)];
  const initialFocus = document.activeElement;
  const scrollOffsets = [...document.querySelectorAll('*')].map((element) => ({
    element,
    left: element.scrollLeft,
    top: element.scrollTop,
  }));
  const reachedElements = new Set();
  let visitedElements = [];
  const faults = [];

  function addFault(description, element) {
    const name = element.ariaLabel ?? element.textContent.slice(0, 60);
    faults.push(`${description}: ${element.role ?? element.localName} "${name}"`);
  }

  function isShown(element) {
    return (
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert]')
    );
  }

  function hasOutline(element) {
    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    const isOpaque = element.checkVisibility({ opacityProperty: true });
    return isOpaque && outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
  }

  /** The first pass starts at the first control, and a second pass one tab stop later. */
  function startPass() {
    restoreScrollOffsets();
    (visitedElements[0] ?? controls.find(isShown))?.focus();
    visitedElements = [];
  }

  function restoreScrollOffsets() {
    for (const { element, left, top } of scrollOffsets) {
      // react-native-web replaces `scrollTo` on its scroll views.
      Object.assign(element, { scrollLeft: left, scrollTop: top });
    }
  }

  /** Returns whether the focus has cycled. */
  function inspectFocus() {
    const element = document.activeElement;
    // The browser's own controls have the focus.
    if (element === document.body) return false;
    // Each part of a date or a time is a tab stop.
    if (element === visitedElements.at(-1) && element.matches('[type=date], [type=time]'))
      return false;
    if (visitedElements.includes(element)) return true;

    visitedElements.push(element);
    reachedElements.add(element);
    if (!scope.contains(element)) addFault('Focused outside the dialog', element);
    else if (!isShown(element)) addFault('Focused while hidden', element);
    else if (![element, element.parentElement].some(hasOutline)) addFault('No focus ring', element);
    return false;
  }

  function finishAudit() {
    for (const control of controls) {
      const isOperable = isShown(control) && !control.matches(':disabled, [aria-disabled=true]');
      if (isOperable && !reachedElements.has(control)) addFault('Not reached', control);
    }
    document.activeElement.blur();
    initialFocus.focus({ preventScroll: true, focusVisible: false });
    restoreScrollOffsets();
    return faults;
  }

  return { startPass, inspectFocus, finishAudit };
}
