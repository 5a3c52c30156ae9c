import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { ScoreTarget } from '../../../domain/scores/scoreTargets';
import { TabChip, TabChipBar } from '../../../ui/Chip';
import { sizes } from '../../../ui/theme';

interface TargetChipsProps {
  targets: readonly ScoreTarget[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Chooses between sets of vital signs, or between the inserted scores and a further one. */
export function TargetChips({ targets, selectedIndex, onSelect }: TargetChipsProps): ReactNode {
  const { t } = useTranslation('tools');
  const barRef = useRef<ScrollView>(null);

  function getLabel({ setTitle, insert }: ScoreTarget, position: number): string {
    if (setTitle !== undefined) {
      return t('targets.set', { position, title: setTitle });
    }
    return insert ? t('targets.inserted', { position }) : t('targets.new');
  }

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    barRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - sizes.touchTarget), animated: false });
  }

  return (
    <TabChipBar ref={barRef}>
      {targets.map((target, index) => (
        <TabChip
          key={target.key}
          label={getLabel(target, index + 1)}
          isSelected={index === selectedIndex}
          onLayout={index === selectedIndex ? scrollToChip : undefined}
          onPress={() => onSelect(index)}
        />
      ))}
    </TabChipBar>
  );
}
