import type { ReactNode } from 'react';
import { REQUIRED_INPUT_IDS } from '../../../domain/scores/calculateScore';
import { GCS_TABLE } from '../../../domain/scores/gcs';
import type { CalculatorProps } from '../../../state/calculators/calculator';
import { ResponseCard } from './ResponseCard';

export function GcsForm({ calculator }: CalculatorProps): ReactNode {
  return REQUIRED_INPUT_IDS.gcs.map((id) => (
    <ResponseCard key={id} calculator={calculator} id={id} responses={GCS_TABLE[id]} />
  ));
}
