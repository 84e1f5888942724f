const DEFAULT_FONT_SIZE_PX = 16;

/** Calls `onChange` with the browser's font size setting as a factor, now and when it changes. */
export function watchFontScale(onChange: (fontScale: number) => void): void {
  function reportFontScale(): void {
    const { fontSize } = getComputedStyle(document.documentElement);
    onChange(parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX);
  }

  // The setting has no change event, but it resizes an element that is measured in `rem`.
  const probe = document.createElement('div');
  probe.style.cssText = 'position: absolute; width: 1rem';
  document.body.append(probe);
  new ResizeObserver(reportFontScale).observe(probe);
  reportFontScale();
}
