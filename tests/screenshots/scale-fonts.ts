/**
 * Simulates a 200% system font scale, which a browser lacks: doubles each text, up to its `maxFontSizeMultiplier`.
 * Code that reads `fontScale` still gets 1.
 */
export function scaleFonts(page) {
  return page.evaluate(() => {
    /** React Native for Web drops the scaling props, so they are read from the `Text` that rendered `element`. */
    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey].return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }

    for (const element of document.querySelectorAll('[dir=auto]:not([aria-hidden]):not([data-scaled])')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      element.dataset.scaled = 'true';
    }
  });
}
