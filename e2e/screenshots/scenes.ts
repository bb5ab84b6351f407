import type { Page } from '@playwright/test';

import { LONG_SOURCE, SHORT_SOURCE } from '../../test/fixtures/sources';
import type { AppDriver } from '../appFixture';

export interface SceneContext {
  page: Page;
  app: AppDriver;
  /** `url` may have dev switches in its query. */
  openUrl(url: string): Promise<void>;
  capture(name: string): Promise<void>;
  /** Captures the area that an on-screen keyboard would leave visible. */
  captureWithKeyboard(name: string): Promise<void>;
}

const TRANSCRIPT =
  '0:00\nMost gardens fail in July, um, not in April.\n0:05\nStart with one bed that you can reach across.\n0:09\nWater it deeply twice a week.';

async function openExampleResult({ app, openUrl }: SceneContext, query = '') {
  await openUrl(`/${query}`);
  await app.pressButton('Try an example');
  await app.selectOption('Casual');
  await app.pressButton('Generate');
}

async function swipeLeft(page: Page, testId: string) {
  const { x, y, width } = await page.getByTestId(testId).first().boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeScrollGesture', {
    x: x + width - 30,
    y: y + 20,
    xDistance: -120,
    gestureSourceType: 'touch',
  });
}

/** Each scene starts with an empty database. */
export const SCENES: Record<string, (context: SceneContext) => Promise<void>> = {
  async create({ app, openUrl, capture, captureWithKeyboard }) {
    await openUrl('/');
    await capture('first-launch');
    await app.pressButton('Try an example');
    await app.selectOption('Casual');
    await capture('preview');
    await app.getField('Source text').focus();
    await captureWithKeyboard('keyboard');
    await app.pressButton('Edit in full screen');
    await capture('full-screen-editor');
    await app.pickFile('Open file', new Uint8Array([0xff, 0xfe, 0xe9]));
    await capture('file-not-text');
    await app.pressButton('Done');
    await app.pressButton('Clear source');
    await capture('cleared');
    await app.pasteSource(LONG_SOURCE.repeat(10));
    await app.selectOption('Newsletter');
    await app.selectOption('Direct');
    await capture('trimmed');
    await app.getField('Source text').fill(TRANSCRIPT);
    await capture('transcript');
    await app.setFaults(['saveDraft']);
    await app.getField('Source text').fill('🍞'.repeat(20));
    await app.waitForAutosave();
    await capture('no-sentences-and-write-failure');
    await openUrl('/incoming-share?incomingShare=https://example.org');
    await capture('shared-link');
  },

  async formats(context) {
    const { page, app, capture } = context;
    await openExampleResult(context);
    for (const formatName of [
      'Video script',
      'Professional post',
      'Thread',
      'Newsletter',
      'Blog outline',
    ]) {
      await app.selectOption(formatName);
      await capture(formatName.toLowerCase().replace(' ', '-'));
    }
    await page.getByRole('button', { name: 'Copy formatted' }).scrollIntoViewIfNeeded();
    await capture('formatted-copy');
    await app.selectOption('Carousel');
    await page.getByTestId('slide-pager').evaluate((pager) => {
      const slide = pager.querySelectorAll<HTMLElement>(
        '[data-testid="fixed-size-text"]'
      )[2];
      pager.scrollLeft = slide.offsetLeft - 16;
    });
    await capture('carousel');
    await app.pressButton('Export PDF');
    await capture('pdf-themes');
    await app.pressButton('Close');
    await app.selectOption('Thread');
    await page.getByRole('switch').click();
    await app.pressButton('Copy post 1');
    await capture('copied-and-underlined');
  },

  async result(context) {
    const { app, openUrl, capture } = context;
    await openExampleResult(context);
    await app.pressButton('More options');
    await capture('menu');
    await app.pressButton('Close');
    await app.setFaults(['insertOutput', 'clipboard']);
    await app.pressButton('Save');
    await capture('save-failed');
    await app.pressButton('Copy');
    await capture('copy-failed');
    await app.setFaults([]);
    await app.pressButton('Save');
    await capture('saved');
    await openUrl('/result?variantIndex=19&seed=200');
    await app.pressButton('Save');
    await capture('library-full');
    await app.pressButton('Cancel');
    await capture('last-take');
    await app.pressButton('Back');
    await app.getField('Source text').fill(SHORT_SOURCE);
    await app.pressButton('Generate');
    await capture('short-source');
  },

  async editing(context) {
    const { page, app, capture, captureWithKeyboard } = context;
    await openExampleResult(context);
    await app.pressButton('Edit post 2');
    await captureWithKeyboard('post');
    await app.getField('Section text').fill(LONG_SOURCE.slice(0, 300));
    await app.pressButton('Delete section');
    await capture('delete-dialog');
    await app.pressButton('Cancel');
    await app.pressButton('Done');
    await capture('over-limit');
    await app.selectOption('Newsletter');
    await app.pressButton('Edit subject');
    await app.selectOption('Section 2');
    await captureWithKeyboard('newsletter-section');
    await app.pressButton('Done');
    await app.selectOption('Video script');
    await app.pressButton('More options');
    await app.pressButton('Choose sentences');
    for (const [sentence, ruleName] of [
      [/^Flour/, 'Leave out'],
      [/^We sold out/, 'Hook'],
      [/^A sourdough/, 'Always include'],
    ]) {
      await page.getByRole('button', { name: sentence }).click();
      await app.selectOption(ruleName);
    }
    await app.pressButton(/^Being busy/);
    await capture('sentences');
    await app.pressButton('Done');
    await capture('unmet-rule');
    await app.selectOption('Thread');
    await capture('stale-edit');
    await app.pressButton('Back');
    await capture('in-progress');
    await app.pressButton('Clear source');
    await capture('discard-dialog');
  },

  async teleprompter(context) {
    const { page, app, capture } = context;
    await page.clock.install();
    await openExampleResult(context);
    await app.selectOption('Video script');
    await app.pressButton('Rehearse');
    await capture('countdown');
    await page.clock.fastForward(7000);
    await app.pressButton('Pause');
    await capture('paused');
    await app.pressButton('Resume');
    await page.clock.fastForward(45_000);
    await capture('finished');
  },

  async library({ page, app, openUrl, capture, captureWithKeyboard }) {
    await openUrl('/library');
    await capture('empty');
    await openUrl('/library?seed=1');
    await app.selectOption('Blog');
    await capture('empty-filter');
    await openUrl('/library?seed=12');
    await page.getByTestId('output-row').first().waitFor();
    await capture('list');
    await app.searchLibrary('week');
    await capture('search');
    await app.searchLibrary('xylophone');
    await captureWithKeyboard('no-matches');
    await app.pressButton('Show everything');
    await swipeLeft(page, 'output-row');
    await capture('swipe');
    await page.getByTestId('output-row').nth(2).click();
    await capture('saved-detail');
    await app.pressButton('Delete');
    await capture('delete-dialog');
    await app.pressButton('Cancel');
    await app.pressButton('Remix');
    await capture('remixing');
  },

  async settings({ page, app, openUrl, capture, captureWithKeyboard }) {
    await openUrl('/settings?seed=12');
    await app.pressButton('Sign-off name');
    await app.getField('Sign-off name').fill('Sam');
    await captureWithKeyboard('sign-off');
    await app.pressButton('Done');
    await capture('overview');
    await app.pressButton('Call to action');
    await captureWithKeyboard('call-to-action');
    await app.pressButton('Done');
    await app.pressButton('Export a backup');
    await app.pressButton('Delete all saved outputs');
    await app.getField('Type DELETE to confirm').fill('DELETE');
    await captureWithKeyboard('delete-all');
    await app.pressButton('Delete all');
    await page.getByText('0 / 200', { exact: true }).waitFor();
    const backupText = await page.evaluate(
      () => window.sixfoldDev.sharedFiles[0].content
    );
    await app.pickFile('Restore a backup', backupText);
    await capture('restore');
    await app.pressButton('Cancel');
    await app.pickFile('Restore a backup', backupText.slice(0, 500));
    await capture('restore-damaged');
  },

  async errors({ app, openUrl, capture }) {
    await openUrl('/?fail=open');
    await app.pressButton('Retry');
    await capture('storage');
    await openUrl('/library?delay=2500');
    await capture('library-loading');
    await openUrl('/library?fail=listOutputs');
    await capture('library');
    await app.openTab('Settings');
    await capture('settings');
    await openUrl('/unknown');
    await capture('not-found');
  },
};
