/**
 * Runs in the page. Returns the text and controls that extend sideways past the window, or past an
 * ancestor that clips them. The app's root clips, so its `scrollWidth` would reveal nothing.
 */
export function findHorizontalOverflow() {
  const tolerancePx = 1;

  function isContent(element) {
    const hasText = [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '',
    );
    return (
      (hasText || element.matches('button, input, textarea, svg, img')) &&
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
      !element.closest('.maplibregl-map')
    );
  }

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    const exceeds = (box) => left < box.left - tolerancePx || right > box.right + tolerancePx;
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
      if (overflowX === 'hidden' && exceeds(ancestor.getBoundingClientRect())) return true;
    }
    return exceeds({ left: 0, right: window.innerWidth });
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => isContent(element) && isOverflowing(element))
    .map((element) => element.ariaLabel ?? (element.textContent || element.localName));
}

/** Runs in the page. Returns the words of ordinary length that are split across two lines. */
export function findSplitWords() {
  const ordinaryWord = /(?<!\S)[\p{L}\d,.:/]{2,11}(?!\S)/gu;
  const splitWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const { 0: word, index } of walker.currentNode.data.matchAll(ordinaryWord)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const lineOffsets = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineOffsets.size > 1) splitWords.push(word);
    }
  }
  return splitWords;
}
