import type { ReactNode } from 'react';
import { NumberField } from '../../../components/NumberField';
import type { SequenceFieldProps } from './useFieldSequence';
import { useMeasurementField } from './useMeasurementField';

export function MeasurementField(props: SequenceFieldProps): ReactNode {
  return <NumberField {...useMeasurementField(props)} />;
}
