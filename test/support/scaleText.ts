/**
 * Runs in the page. Imitates the system text size, which react-native-web ignores, and returns the
 * style element to remove afterwards.
 */
export function scaleText(fontScale) {
  /** Reads the native-only scaling props from the nearest React elements. */
  function getMaxFontScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const rules = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input')].map(
    (element, elementIndex) => {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = elementIndex;
      return `[data-text-index="${elementIndex}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
    },
  );
  const styleElement = document.head.appendChild(document.createElement('style'));
  styleElement.textContent = rules.join('\n');
  return styleElement;
}
