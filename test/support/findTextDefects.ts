/** Runs in the page. Returns a description of each visible text that is truncated, off screen or overlapped. */
export function findTextDefects() {
  const defects = [];
  const lines = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  function isOpaque(element) {
    return getComputedStyle(element).backgroundColor.startsWith('rgb(');
  }

  /** False when the point is scrolled out of view or lies under an opaque layer, such as a dialog. */
  function isPaintedAt(element, x, y) {
    const topElement = document
      .elementsFromPoint(x, y)
      .find((candidate) => candidate === element || isOpaque(candidate));
    return topElement === element;
  }

  // Hit testing skips elements with `pointer-events: none`, such as chart labels.
  const hitTestStyle = document.head.appendChild(document.createElement('style'));
  hitTestStyle.textContent =
    'body * { pointer-events: auto !important } #root * { pointer-events: auto !important }';

  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const text = walker.currentNode.textContent.trim();
    if (!text || !element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      continue;

    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    for (const { left, right, top, height } of range.getClientRects()) {
      if (!isPaintedAt(element, Math.max(left, 0) + 2, top + height / 2)) continue;
      if (left < -1 || right > innerWidth + 1) defects.push(`"${text}" leaves the screen`);
      // A line box is taller than its glyphs.
      lines.push({
        element,
        text,
        left,
        right,
        top: top + height * 0.2,
        bottom: top + height * 0.8,
      });
    }
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 8;
    if (isTruncated && getComputedStyle(element).overflowX !== 'visible')
      defects.push(`"${text}" is truncated`);
  }

  for (const [lineIndex, first] of lines.entries()) {
    for (const second of lines.slice(lineIndex + 1)) {
      if (first.element === second.element) continue;
      const left = Math.max(first.left, second.left);
      const top = Math.max(first.top, second.top);
      const isOverlapping =
        Math.min(first.right, second.right) - left > 1.5 &&
        Math.min(first.bottom, second.bottom) - top > 1.5;
      if (
        isOverlapping &&
        [first, second].every(({ element }) => isPaintedAt(element, left + 1, top + 1))
      ) {
        defects.push(`"${first.text}" overlaps "${second.text}"`);
      }
    }
  }
  hitTestStyle.remove();
  return defects;
}
