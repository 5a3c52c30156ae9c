import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../../domain/settings';
import type { Database } from './database';

export async function loadSettings(database: Database): Promise<Settings> {
  const rows = await database.queryRows('SELECT name, json_value FROM settings');
  const storedEntries = rows.map((row) => [row.name, JSON.parse(String(row.json_value))]);
  return settingsSchema.assert({ ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) });
}

export function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const [name, value] of Object.entries(changes)) {
      await connection.executeSql('INSERT OR REPLACE INTO settings (name, json_value) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
    }
  });
}
