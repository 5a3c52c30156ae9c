import type { Item } from '../template/template';
import { formatFieldValue } from './fieldValue';
import { getEnabledSections, type Run } from './run';

type ItemState = 'empty' | 'recorded' | 'deviant' | 'invalid';

const FINDING_STATES = { none: 'empty', confirmed: 'recorded', deviant: 'deviant' } as const;

export function getItemState(run: Run, item: Item): ItemState {
  const itemValue = run.values[item.id];
  if (item.type === 'finding') {
    return FINDING_STATES[itemValue?.status ?? 'none'];
  }
  const text = formatFieldValue(item, itemValue, run.language);
  if (text === undefined) {
    return 'invalid';
  }
  return text === '' ? 'empty' : 'recorded';
}

export interface Progress {
  itemCount: number;
  /** Includes the deviant findings. */
  recordedCount: number;
  deviantCount: number;
  invalidCount: number;
}

export function calculateProgress(run: Run, items: readonly Item[]): Progress {
  const counts = { empty: 0, recorded: 0, deviant: 0, invalid: 0 };
  for (const item of items) {
    counts[getItemState(run, item)] += 1;
  }
  return {
    itemCount: items.length,
    recordedCount: counts.recorded + counts.deviant,
    deviantCount: counts.deviant,
    invalidCount: counts.invalid,
  };
}

export function calculateRunProgress(run: Run): Progress {
  return calculateProgress(
    run,
    getEnabledSections(run).flatMap((section) => section.items),
  );
}

export type ProgressStatus = 'untouched' | 'started' | 'complete' | 'deviant' | 'invalid';

export function classifyProgress({
  itemCount,
  recordedCount,
  deviantCount,
  invalidCount,
}: Progress): ProgressStatus {
  if (invalidCount > 0) {
    return 'invalid';
  }
  if (deviantCount > 0) {
    return 'deviant';
  }
  if (recordedCount === 0) {
    return 'untouched';
  }
  return recordedCount === itemCount ? 'complete' : 'started';
}
