import { getMedicationInserts, insertCheckedLines } from '../src/domain/medication/insertEdits';
import { type MedicationPlanPage, parseMedicationPlan } from '../src/domain/medication/medicationPlan';
import {
  addPlanPage,
  EMPTY_SCAN_SESSION,
  type ScanContext,
  type ScanResult,
  type ScanSession,
} from '../src/domain/medication/scanSession';
import type { Run } from '../src/domain/run/run';
import { REPORT_LABELS } from '../src/i18n/reportLabels';
import { buildRun } from './builders';

/** `sections` is the XML after the patient, prescriber and observation elements. */
export function buildPlanPayload(sections: string, rootAttributes = 'U="A1"'): string {
  const people = '<P g="Erika" f="Mustermann" b="19480812"/><A n="Musterpraxis"/><O ai="Latex"/>';
  return `<MP v="028" ${rootAttributes}>${people}${sections}</MP>`;
}

export function buildPlanPage(sections: string, rootAttributes?: string): MedicationPlanPage {
  const page = parseMedicationPlan(buildPlanPayload(sections, rootAttributes));
  if (!page) {
    throw new Error(`sections is not valid plan XML: ${sections}`);
  }
  return page;
}

let idCount = 0;

export function buildScanContext(run = buildRun()): ScanContext {
  return {
    insertedLines: getMedicationInserts(run),
    labels: REPORT_LABELS[run.language].medication,
    createId: () => `id-${++idCount}`,
  };
}

export function getAddedSession(result: ScanResult<string>): ScanSession {
  if (result.status === 'refused') {
    throw new Error(`The scan was refused with reason ${result.reason}`);
  }
  return result.session;
}

export function buildPlanSession(pages: readonly MedicationPlanPage[], run?: Run): ScanSession {
  return pages.reduce(
    (session, page) => getAddedSession(addPlanPage(session, page, buildScanContext(run))),
    EMPTY_SCAN_SESSION,
  );
}

/** Scans `pages` and inserts all their lines into `run`. */
export function insertPlanPages(pages: readonly MedicationPlanPage[], run = buildRun()): Run {
  return insertCheckedLines(run, buildPlanSession(pages, run), { mode: 'plan' });
}
