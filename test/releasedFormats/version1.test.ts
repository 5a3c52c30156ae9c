// The files in version1/ were written by release 1.0.0. They never change, and every later release opens them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { webCrypto } from '../../dev/fakes/webCrypto';
import { parseTemplateFile } from '../../src/domain/template/templateFile';
import { decryptTemplate } from '../../src/services/sharing/shareEncryption';
import { createDatabase } from '../../src/services/storage/database';
import { loadSettings } from '../../src/services/storage/settingsRepository';
import { loadTemplates } from '../../src/services/storage/templateRepository';
import { InMemorySqlite } from '../fakes/inMemorySqlite';
import { createLibraryDatabase } from '../libraryDatabase';
import { AMLODIPINE, importContent, loadAllEntries } from '../libraryFixtures';
import { templates } from './version1/templates.json';

function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, 'version1', fileName)));
}

describe('database', () => {
  const database = createDatabase(() => InMemorySqlite.create(readFixture('app.sqlite')));

  test('keeps its templates', async () => {
    expect(await loadTemplates(database)).toEqual(templates);
  });

  test('keeps its library', async () => {
    expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
  });

  test('keeps its settings', async () => {
    expect(await loadSettings(database)).toMatchObject({
      draftTtlMin: 60,
      targetOs: 'ipados',
      swapIsoKeys: true,
      typeDelayMs: 20,
      acceptedTermsVersion: '1.0.0',
    });
  });
});

test('imports the template file', () => {
  expect(parseTemplateFile(readFixture('templates.json'))).toMatchObject({ templates });
});

test('restores the library backup', async () => {
  const { database } = await createLibraryDatabase();

  await importContent(database, readFixture('library.jsonl.gz'));

  expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
});

test('decrypts the share with its spoken code', async () => {
  const credentials = { kind: 'spokenCode', shareCode: '76X9DFE7', secret: 'DV5310DR0FFFYQ5NER' } as const;

  const result = await decryptTemplate(webCrypto, readFixture('share.bin'), credentials);

  expect(result).toMatchObject({ template: templates[0] });
});
