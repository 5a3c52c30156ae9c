import { renderReport } from '../src/domain/report/renderReport';
import { REPORT_LABELS } from '../src/i18n/reportLabels';
import type { Database } from '../src/services/storage/database';
import { saveLibraryEntry } from '../src/services/storage/libraryRepository';
import type { RunStore } from '../src/state/run/runStore';

export function getReportText(runStore: RunStore): string | undefined {
  const { run } = runStore.getState();
  return run && renderReport(run, REPORT_LABELS[run.language]);
}

export async function saveRamiprilEntry(database: Database): Promise<void> {
  await saveLibraryEntry(database, {
    id: '00000000-0000-4000-8000-000000000002',
    pzn: '01234562',
    name: 'Ramipril 5 mg',
    ingredient: 'Ramipril',
    category: '',
    updatedAt: '2027-01-04T10:00:00.000Z',
  });
}
