import { createTestDatabase, type TestDatabase } from './testDatabase';

/** Gives each test of the calling file an empty schema. */
export function setUpTestDatabase(): TestDatabase {
  const database = createTestDatabase();
  let hasSchema = false;

  beforeEach(async () => {
    await database.createSchema();
    hasSchema = true;
  });
  afterEach(async () => {
    if (hasSchema) {
      hasSchema = false;
      await database.dropSchema();
    }
  });
  afterAll(() => database.pool.end());
  return database;
}
