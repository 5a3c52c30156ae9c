import type { TemplateWrite } from '../../domain/template/importPlan';
import { type Template, templateSchema } from '../../domain/template/template';
import type { Database } from './database';

/** Returns all templates in the order in which they were first saved. */
export async function loadTemplates(database: Database): Promise<Template[]> {
  const rows = await database.queryRows('SELECT json_document FROM templates ORDER BY position');
  return rows.map((row) => templateSchema.assert(JSON.parse(String(row.json_document))));
}

/** Inserts or replaces each template by id, all or none. */
export function saveTemplates(database: Database, templates: readonly Template[]): Promise<void> {
  return writeTemplates(
    database,
    templates.map((template) => ({ template })),
  );
}

/** Applies all of `writes` or none. A template takes the position of the one that it replaces. */
export function writeTemplates(database: Database, writes: readonly TemplateWrite[]): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const { template, replacedTemplate } of writes) {
      if (replacedTemplate) {
        await connection.executeSql('UPDATE templates SET id = ? WHERE id = ?', [
          template.id,
          replacedTemplate.id,
        ]);
      }
      await connection.executeSql(
        `INSERT INTO templates (id, json_document) VALUES (?, ?)
         ON CONFLICT (id) DO UPDATE SET json_document = excluded.json_document`,
        [template.id, JSON.stringify(template)],
      );
    }
  });
}

export async function deleteTemplate(database: Database, templateId: string): Promise<void> {
  await database.runTransaction((connection) =>
    connection.executeSql('DELETE FROM templates WHERE id = ?', [templateId]),
  );
}
