import { DEFAULT_SETTINGS, MAX_BACKUP_BYTE_COUNT, serializeBackup } from '@/storage';
import { createSavedOutputs } from '../fakes/createSavedOutput';
import {
  advanceTime,
  AUTOSAVE_DELAY_MS,
  launchApp,
  pressButton,
  screen,
} from '../renderApp';

const createBackupText = (outputs, settings = DEFAULT_SETTINGS) =>
  serializeBackup({ outputs, settings }, '2026-02-01T00:00:00.000Z');

async function pickBackup(content, rows = {}) {
  const services = await launchApp(rows, '/settings');
  services.state.nextPickedFile = { name: 'backup.json', content };
  await pressButton('Restore a backup');
  return services;
}

test('200 outputs survive export and restore, field for field', async () => {
  const outputs = createSavedOutputs(200);
  const { state } = await launchApp({ outputs }, '/settings');
  await pressButton('Export a backup');
  expect(state.sharedFiles[0].fileName).toMatch(/^Sixfold.backup.*\.json$/);
  screen.unmount();

  const { storage } = await pickBackup(state.sharedFiles[0].content);
  await pressButton('Restore');
  expect((await storage.listOutputs()).outputs).toEqual([...outputs].reverse());
  expect(screen.getByText('200 / 200')).toBeVisible();
});

test('the dialog says what will be added and skipped', async () => {
  const outputs = createSavedOutputs(3);
  await pickBackup(createBackupText(outputs), { outputs: outputs.slice(0, 1) });
  expect(screen.getByText(/^It adds 2 outputs\. It skips 1 /)).toBeOnTheScreen();
});

test('Cancel restores nothing', async () => {
  const { storage } = await pickBackup(createBackupText(createSavedOutputs(1)));
  await pressButton('Cancel');
  expect(storage.rows.outputs).toEqual([]);
});

test('a backup with nothing new says so', async () => {
  const outputs = createSavedOutputs(1);
  await pickBackup(createBackupText(outputs), { outputs });
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('only empty settings are filled', async () => {
  const { storage } = await pickBackup(
    createBackupText([], { signOffName: 'Old', callToAction: 'Reply.' }),
    {
      settings: { signOffName: 'Sam', callToAction: '' },
    }
  );
  await pressButton('Restore');
  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(storage.rows.settings).toEqual({ signOffName: 'Sam', callToAction: 'Reply.' });
});

test('a byte-order mark and Windows line endings change nothing', async () => {
  const outputs = createSavedOutputs(1);
  const indentedText = JSON.stringify(JSON.parse(createBackupText(outputs)), null, 2);
  const { storage } = await pickBackup(`\ufeff${indentedText.replaceAll('\n', '\r\n')}`);
  await pressButton('Restore');
  expect(storage.rows.outputs).toEqual(outputs);
});

describe('a rejected file names the cause and changes nothing', () => {
  const validText = createBackupText(createSavedOutputs(2));

  test.each([
    ['damaged', () => validText.slice(0, -40), /damaged or incomplete/],
    ['foreign', () => '{"notes":[]}', /isn't a Sixfold backup/],
    [
      'newer',
      () => JSON.stringify({ ...JSON.parse(validText), version: 99 }),
      /newer Sixfold/,
    ],
    ['too large', () => new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1), /over 50 MB/],
    ['over the cap', () => validText, /would add 2 outputs.* room for 1 more/],
  ])('%s', async (_, createContent, expectedMessage) => {
    const { storage } = await pickBackup(createContent(), {
      outputs: createSavedOutputs(199),
    });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(storage.rows.outputs).toHaveLength(199);
  });
});

test('a failed insert is reported and restores no setting', async () => {
  const { storage } = await pickBackup(
    createBackupText(createSavedOutputs(1), { signOffName: 'Sam', callToAction: '' })
  );
  storage.failMethod('insertOutputs');
  await pressButton('Restore');
  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
  expect(storage.rows.settings).toEqual(DEFAULT_SETTINGS);
});

test('a failed export is reported', async () => {
  const services = await launchApp({ outputs: createSavedOutputs(1) }, '/settings');
  services.failMethod('writeTemporaryText');
  await pressButton('Export a backup');
  expect(screen.getByText("Couldn't export the backup. Try again.")).toBeOnTheScreen();
});
