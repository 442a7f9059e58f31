interface Fiber {
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  };
  return: Fiber | null;
}

/**
 * Runs in the page. Applies a phone's text size setting, which
 * react-native-web lacks. It drops the two props that limit scaling before they
 * reach the DOM, so they are read from the React tree.
 */
export function scaleText(fontScale: number): void {
  function getScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith('__reactFiber$'),
    );
    let fiber: Fiber | null = Reflect.get(element, fiberKey ?? '');
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  const elements = [
    ...document.querySelectorAll<HTMLElement>(
      '#root :is([dir=auto], [dir=auto] span, input, textarea)',
    ),
  ];
  for (const element of elements.filter(({ dataset }) => dataset.isScaled)) {
    element.style.fontSize = element.dataset.fontSize ?? '';
    element.style.lineHeight = element.dataset.lineHeight ?? '';
  }
  // Every size is read before any is written, because nested text inherits.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const { dataset, style } = element;
    Object.assign(dataset, {
      fontSize: style.fontSize,
      isScaled: true,
      lineHeight: style.lineHeight,
    });
    style.fontSize = `${parseFloat(fontSize) * getScale(element)}px`;
    style.lineHeight = `${parseFloat(lineHeight) * getScale(element)}px`;
  }
}
