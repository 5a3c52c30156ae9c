import type { LibraryEntry } from '../src/domain/library/libraryEntry';
import type { Run } from '../src/domain/run/run';
import { createDatabase } from '../src/services/storage/database';
import { saveLibraryEntries } from './libraryDatabase';
import { AMLODIPINE, ASPIRIN, BISOPROLOL } from './libraryFixtures';
import { renderApp } from './renderApp';
import { createTestServices } from './testServices';

/** Starts the app with `entries` in the library. */
export async function renderLibrary({
  entries = [AMLODIPINE, ASPIRIN, BISOPROLOL],
  url = '/library',
  run,
}: { entries?: LibraryEntry[]; url?: string; run?: Run } = {}) {
  const services = await createTestServices();
  await saveLibraryEntries(createDatabase(services.openSqlConnection), entries);
  return renderApp({ services, url, run });
}
