import type { ReactNode } from 'react';
import type { MedicationInsert } from '../../domain/medication/medicationInsert';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function MedicationInsertsCard({ inserts }: { inserts: readonly MedicationInsert[] }): ReactNode {
  return (
    <Card>
      {inserts.map((insert) => (
        <Text key={insert.id}>{insert.name}</Text>
      ))}
    </Card>
  );
}
