import { type Template, templateSchema } from '../../domain/template/template';
import type { Database } from './database';

/** Returns all templates in the order in which they were first saved. */
export async function loadTemplates(database: Database): Promise<Template[]> {
  const rows = await database.queryRows('SELECT json_document FROM templates ORDER BY position');
  return rows.map((row) => templateSchema.assert(JSON.parse(String(row.json_document))));
}

/** Inserts or replaces each template by id, all or none. */
export function saveTemplates(database: Database, templates: readonly Template[]): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const template of templates) {
      await connection.executeSql(
        `INSERT INTO templates (id, json_document) VALUES (?, ?)
         ON CONFLICT (id) DO UPDATE SET json_document = excluded.json_document`,
        [template.id, JSON.stringify(template)],
      );
    }
  });
}
