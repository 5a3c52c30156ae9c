import type { ReactNode } from 'react';
import type { ScoreInsert } from '../../domain/scores/scoreInsert';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function ScoreInsertCard({ insert }: { insert: ScoreInsert }): ReactNode {
  return (
    <Card>
      <Text>{insert.text}</Text>
    </Card>
  );
}
