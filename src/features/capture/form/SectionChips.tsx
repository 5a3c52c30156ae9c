import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Contrast from 'lucide-react-native/icons/contrast';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { calculateProgress, classifyProgress, type ProgressStatus } from '../../../domain/run/progress';
import { isSectionEnabled } from '../../../domain/run/run';
import type { Section } from '../../../domain/template/template';
import { useRunSelector } from '../../../state/run/useRun';
import { TabChip, TabChipBar } from '../../../ui/Chip';
import type { IconSource } from '../../../ui/Icon';
import type { Tone } from '../../../ui/theme';

const STATUS_APPEARANCES: Record<ProgressStatus, { icon?: IconSource; tone?: Tone }> = {
  untouched: {},
  started: { icon: Contrast, tone: 'accent' },
  complete: { icon: Check, tone: 'success' },
  deviant: { icon: TriangleAlert, tone: 'warning' },
  invalid: { icon: CircleAlert, tone: 'danger' },
};

/** Keeps part of the previous chip visible before the active one. */
const LEADING_SPACE = 72;

interface SectionChipsProps {
  sections: readonly Section[];
  activeSectionId: string | undefined;
  onSelect: (sectionId: string) => void;
}

export function SectionChips({ sections, activeSectionId, onSelect }: SectionChipsProps): ReactNode {
  const barRef = useRef<ScrollView>(null);
  const scrollToChip = useCallback((offset: number) => {
    barRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_SPACE), animated: false });
  }, []);

  return (
    <TabChipBar ref={barRef}>
      {sections.map((section) => (
        <SectionChip
          key={section.id}
          section={section}
          isActive={section.id === activeSectionId}
          onSelect={onSelect}
          onRequestScroll={scrollToChip}
        />
      ))}
    </TabChipBar>
  );
}

interface SectionChipProps extends Pick<SectionChipsProps, 'onSelect'> {
  section: Section;
  isActive: boolean;
  onRequestScroll: (offset: number) => void;
}

const SectionChip = memo(function SectionChip({
  section,
  isActive,
  onSelect,
  onRequestScroll,
}: SectionChipProps): ReactNode {
  const { t } = useTranslation('capture');
  const status =
    useRunSelector((run) =>
      isSectionEnabled(run, section) ? classifyProgress(calculateProgress(run, section.items)) : undefined,
    ) ?? 'untouched';
  const title = section.title || t('section.fallbackTitle');
  const offset = useRef(0);
  const scrollIfActive = useCallback(() => {
    if (isActive) {
      onRequestScroll(offset.current);
    }
  }, [isActive, onRequestScroll]);
  useEffect(scrollIfActive, [scrollIfActive]);

  return (
    <TabChip
      {...STATUS_APPEARANCES[status]}
      label={section.shortTitle || title}
      accessibilityLabel={[section.shortTitle, title, t(`section.status.${status}`)]
        .filter(Boolean)
        .join(', ')}
      isSelected={isActive}
      onPress={() => onSelect(section.id)}
      onLayout={(event) => {
        offset.current = event.nativeEvent.layout.x;
        scrollIfActive();
      }}
    />
  );
});
