import type { Language } from '../language';
import { formatDecimal } from '../numberInput';
import type { ReportLabels } from '../report/reportLabels';
import type { ScoreResult } from './calculateScore';
import { type GcsInputs, NOT_TESTABLE } from './gcs';
import { LAMS_MAX_TOTAL } from './lams';

/** Returns the number as the screens and the report show it. */
export function formatScoreTotal(result: ScoreResult, language: Language): string {
  switch (result.tool) {
    case 'news2':
    case 'packYears':
      return formatDecimal(result.total, language);
    case 'gcs':
      return String(result.total ?? NOT_TESTABLE);
    case 'lams':
      return `${result.total}/${LAMS_MAX_TOTAL}`;
    case 'bmi':
      return formatDecimal(result.total, language, 1);
    case 'ecgAxis':
      return `${result.total > 0 ? '+' : ''}${formatDecimal(result.total, language, 1)}°`;
  }
}

export function formatGcsComponents({ eyes, verbal, motor }: GcsInputs): string {
  return Object.entries({ E: eyes, V: verbal, M: motor })
    .map(([letter, points]) => (points === NOT_TESTABLE ? `${letter}-${points}` : `${letter}${points}`))
    .join(' ');
}

/** Returns what the report prints in brackets after the number. */
export function formatScoreDetail(result: ScoreResult, { scores }: ReportLabels): string | undefined {
  switch (result.tool) {
    case 'news2': {
      const band = scores.news2Bands[result.band];
      return result.spo2Scale === 2 ? `${band}, ${scores.spo2Scale2}` : band;
    }
    case 'gcs':
      return formatGcsComponents(result.points);
    case 'bmi':
      return scores.bmiBands[result.band];
    case 'ecgAxis':
      return scores.ecgAxisBands[result.band];
    case 'lams':
    case 'packYears':
      return undefined;
  }
}

export function formatScoreLine(result: ScoreResult, labels: ReportLabels): string {
  const name = labels.scores.names[result.tool];
  const detail = formatScoreDetail(result, labels);
  if (result.tool === 'gcs' && result.total === undefined) {
    return `${name}: ${detail} (${NOT_TESTABLE} = ${labels.scores.notTestable})`;
  }
  const total = formatScoreTotal(result, labels.language);
  return detail ? `${name}: ${total} (${detail})` : `${name}: ${total}`;
}
