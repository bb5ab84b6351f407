import { test } from '../appFixture';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_WAIT_MS = 600;

/** The browser sends no keyboard event, which is what hides the tab bar on a phone. */
const HIDDEN_TAB_BAR_STYLE = 'div:has(> [role="tablist"]) { display: none }';

const PHONE = {
  width: 390,
  height: 844,
  top: 59,
  bottom: 34,
  keyboardHeight: 336,
  fontScale: 1,
};
const DEVICES = {
  '320x568': {
    ...PHONE,
    width: 320,
    height: 568,
    top: 20,
    bottom: 0,
    keyboardHeight: 253,
  },
  '390x844': PHONE,
  '430x932': { ...PHONE, width: 430, height: 932 },
  tablet: { ...PHONE, width: 1024, height: 768, top: 24, bottom: 20 },
  'text-200': { ...PHONE, fontScale: 2 },
};

for (const [
  deviceName,
  { width, height, top, bottom, keyboardHeight, fontScale },
] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor: 2, hasTouch: true });

    for (const [sceneName, runScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page, context, app }) => {
        const session = await context.newCDPSession(page);
        let captureCount = 0;

        async function setViewport(visibleHeight: number, bottomInset: number) {
          await page.setViewportSize({ width, height: visibleHeight });
          await session.send('Emulation.setSafeAreaInsetsOverride', {
            insets: { top, bottom: bottomInset },
          });
        }

        async function capture(name: string, style = '') {
          await page.waitForTimeout(ANIMATION_WAIT_MS);
          const number = String(++captureCount).padStart(2, '0');
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${deviceName}/${sceneName}-${number}-${name}.png`,
            style,
          });
        }

        await setViewport(height, bottom);
        await runScene({
          page,
          app,
          capture,
          async openUrl(url) {
            await page.goto(
              `${url}${url.includes('?') ? '&' : '?'}fontScale=${fontScale}`
            );
            await page.getByRole('heading').first().waitFor();
          },
          async captureWithKeyboard(name) {
            await setViewport(height - keyboardHeight, 0);
            await capture(name, width < height ? HIDDEN_TAB_BAR_STYLE : '');
            await setViewport(height, bottom);
          },
        });
      });
    }
  });
}
