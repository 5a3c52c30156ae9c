import type { ReactNode } from 'react';
import { REQUIRED_INPUT_IDS } from '../../../domain/scores/calculateScore';
import { LAMS_TABLE } from '../../../domain/scores/lams';
import type { CalculatorProps } from '../../../state/calculators/calculator';
import { ResponseCard } from './ResponseCard';

export function LamsForm({ calculator }: CalculatorProps): ReactNode {
  return REQUIRED_INPUT_IDS.lams.map((id) => (
    <ResponseCard key={id} calculator={calculator} id={id} responses={LAMS_TABLE[id]} />
  ));
}
