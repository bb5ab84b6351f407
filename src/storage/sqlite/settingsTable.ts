import type { Settings } from '../types';
import { decodeTextColumn } from './decodeTextColumn';
import type { SqlDatabase } from './types';

interface SettingsRow {
  sign_off_name_json: string;
  call_to_action_json: string;
}

export async function getSettings(database: SqlDatabase): Promise<Settings> {
  const [row] = await database.getAllAsync<SettingsRow>('SELECT * FROM settings', []);
  return {
    signOffName: decodeTextColumn(row.sign_off_name_json),
    callToAction: decodeTextColumn(row.call_to_action_json),
  };
}

export async function saveSettings(
  database: SqlDatabase,
  settings: Settings
): Promise<void> {
  await database.runAsync(
    'UPDATE settings SET sign_off_name_json = ?, call_to_action_json = ?',
    [JSON.stringify(settings.signOffName), JSON.stringify(settings.callToAction)]
  );
}
