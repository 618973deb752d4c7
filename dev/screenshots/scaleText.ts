interface TextFiber {
  return: TextFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. Simulates a phone's font scale on the text that is rendered now. It reads the
 * limits `allowFontScaling` and `maxFontSizeMultiplier` from React, since the DOM does not get them.
 */
export function scaleText(fontScale: number): void {
  function getScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: TextFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) {
        return 1;
      }
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return Math.min(fontScale, fiber.memoizedProps.maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
  const sizes = Array.from(elements, element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: getScale(element) };
  });
  for (const { element, fontSize, lineHeight, scale } of sizes) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * scale}px`;
  }
}
