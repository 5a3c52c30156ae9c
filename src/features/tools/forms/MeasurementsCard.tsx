import type { ReactNode } from 'react';
import type { MeasurementId } from '../../../domain/scores/measurements';
import type { CalculatorProps } from '../../../state/calculators/calculator';
import { Card } from '../../../ui/Card';
import { Grid } from '../Grid';
import { MeasurementField } from './MeasurementField';
import { useFieldSequence } from './useFieldSequence';

export function MeasurementsCard({
  calculator,
  ids,
}: CalculatorProps & { ids: readonly MeasurementId[] }): ReactNode {
  const getFieldProps = useFieldSequence(calculator, ids);
  return (
    <Card>
      <Grid gap="md">
        {ids.map((id) => (
          <MeasurementField key={id} {...getFieldProps(id)} />
        ))}
      </Grid>
    </Card>
  );
}
