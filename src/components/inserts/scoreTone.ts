import type { ScoreResult } from '../../domain/scores/calculateScore';
import type { News2Band } from '../../domain/scores/news2';
import type { Tone } from '../../ui/theme';

const NEWS2_BAND_TONES: Record<News2Band, Tone> = {
  low: 'neutral',
  lowMedium: 'caution',
  medium: 'warning',
  high: 'danger',
};

/** Only NEWS2 publishes colours for its bands. Colouring another score would be the app's own judgement. */
export function getScoreTone(result: ScoreResult): Tone {
  return result.tool === 'news2' ? NEWS2_BAND_TONES[result.band] : 'neutral';
}
