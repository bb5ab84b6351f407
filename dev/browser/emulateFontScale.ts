import { Dimensions } from 'react-native';

/** Marks text that sets `allowFontScaling={false}`, a prop that the DOM does not receive. */
const FIXED_SIZE_SELECTOR = '[data-testid="fixed-size-text"]';

/** Stands in for the system text size, which react-native-web always reports as 1. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) =>
    Object.assign(window, { fontScale })
  );

  // A scaled value is a calc() expression, so it is never scaled a second time.
  function scaleTextElements(): void {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[style*="font-size"]'
    )) {
      if (element.closest(FIXED_SIZE_SELECTOR)) continue;
      for (const property of ['fontSize', 'lineHeight'] as const) {
        const value = element.style[property];
        if (value.endsWith('px'))
          element.style[property] = `calc(${value} * ${fontScale})`;
      }
    }
  }

  new MutationObserver(scaleTextElements).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
