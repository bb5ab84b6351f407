import { expect } from '@playwright/test';

import { LONG_SOURCE } from '../test/fixtures/sources';
import { test } from './appFixture';

test('paste, generate, save, reload, search, remix and delete', async ({ page, app }) => {
  await page.goto('/');
  await app.pasteSource(LONG_SOURCE);
  await app.selectOption('Newsletter');
  await app.pressButton('Generate');
  await app.pressButton('Save');
  await expect(page.getByText('Saved to Library')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Clear source');
  await app.waitForAutosave();

  await page.reload();
  await app.openTab('Library');
  await app.searchLibrary('COURGETTES');
  await expect(page.getByTestId('output-row')).toContainText('Courgettes');

  await page.getByTestId('output-row').click();
  await app.pressButton('Remix');
  await expect(page.getByText('Remixing')).toBeVisible();
  await expect(app.getField('Source text')).toHaveValue(LONG_SOURCE);

  await app.openTab('Library');
  await page.getByTestId('output-row').click();
  await app.pressButton('Delete');
  await app.pressButton('Delete');
  await expect(page.getByText('Deleted', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('a thread goes from paste to edited, copied, saved and remixed', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.pasteSource(LONG_SOURCE);
  await app.pressButton('Generate');
  await app.pressButton('Edit post 1');
  await app.getField('Section text').fill('My hook. Why?');
  for (let count = 0; count < 'Why?'.length; count += 1)
    await page.keyboard.press('ArrowLeft');
  await app.pressButton('Split at the cursor');
  await app.pressButton('Done');
  await app.pressButton('Copy post 1');
  expect(await app.readClipboard()).toMatch(/^1\/\d+ My hook\.$/);
  await app.waitForAutosave();

  await page.reload();
  await expect(page.getByText(/posts · 1 copied/)).toBeVisible();
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.openTab('Library');
  await page.getByTestId('output-row').click();
  await app.pressButton('Copy post 2');
  expect(await app.readClipboard()).toMatch(/^2\/\d+ Why\?$/);

  await app.pressButton('Remix');
  await expect(page.getByText('Remixing')).toBeVisible();
  await expect(app.getField('Source text')).toHaveValue(LONG_SOURCE);
});

test('a backup of 200 outputs restores into an empty library', async ({ page, app }) => {
  async function exportBackup() {
    const downloadPromise = page.waitForEvent('download');
    await app.pressButton('Export a backup');
    await downloadPromise;
    return page.evaluate(() => window.sixfoldDev.sharedFiles.at(-1).content);
  }

  await page.goto('/settings?seed=200');
  const backupText = await exportBackup();
  await page.goto('/settings?seed=0');
  await app.pickFile('Restore a backup', backupText);
  await app.pressButton('Restore');
  await expect(page.getByText('200 / 200')).toBeVisible();

  await page.reload();
  expect(JSON.parse(await exportBackup()).outputs).toEqual(
    JSON.parse(backupText).outputs
  );
});
