import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir], input, textarea';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** react-native-web leaves this prop out of the DOM, so it is read from the element's React fiber. */
function findMaxFontSizeMultiplier(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier !== undefined) return multiplier;
  }
  return Infinity;
}

/** Imitates the phone's font size setting. tailwind.config.js multiplies each font size by `--font-scale`. */
export function applyFontScale(fontScale: number): void {
  function updateDimensions(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
  }

  function scaleTexts(): void {
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach((element) => {
      const scale = Math.min(fontScale, findMaxFontSizeMultiplier(element));
      element.style.setProperty('--font-scale', String(scale));
    });
  }

  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
  new MutationObserver(scaleTexts).observe(document.body, { subtree: true, childList: true });
}
