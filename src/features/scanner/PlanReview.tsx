import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReportLabels } from '../../components/useReportLabels';
import { applyLibraryName, getHeadingsByLineId } from '../../domain/medication/scanSession';
import { RowGroupCell } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, layoutStyles } from '../../ui/Layout';
import { ScreenContent } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/theme';
import { useDrawDistance } from '../../ui/useDrawDistance';
import { ScannedLineRow } from './ScannedLineRow';
import type { LineSheetRequest } from './ScannedLineSheet';
import type { LibraryLookup } from './useLibraryLookup';
import { useScannedLine, useScanSelector } from './useScanSession';

interface PlanReviewProps {
  library: LibraryLookup;
  onOpenSheet: (request: LineSheetRequest) => void;
}

interface PlanLineCellProps extends PlanReviewProps {
  lineId: string;
  heading: string | undefined;
  /** The position among the lines below `heading`. */
  isFirst: boolean;
  isLast: boolean;
}

const PlanLineCell = memo(function PlanLineCell({
  lineId,
  heading,
  isFirst,
  isLast,
  library,
  onOpenSheet,
}: PlanLineCellProps): ReactNode {
  const line = useScannedLine(lineId);
  if (!line) {
    return null;
  }
  const { name } = applyLibraryName(line, library.entries);
  return (
    <Column style={[layoutStyles.page, isFirst && styles.firstCell]}>
      {isFirst && heading && <SectionLabel>{heading}</SectionLabel>}
      <RowGroupCell isFirst={isFirst} isLast={isLast}>
        <ScannedLineRow line={line} name={name} onOpenSheet={onOpenSheet} />
      </RowGroupCell>
    </Column>
  );
});

/** Lists the plan's lines below `children`. Each cell selects its own line, so an edit renders only that cell. */
export function PlanReview({ children, ...cellProps }: PropsWithChildren<PlanReviewProps>): ReactNode {
  const { t } = useTranslation('scanner');
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const drawDistance = useDrawDistance();
  const labels = useReportLabels().medication;
  const headingsByLineId = useScanSelector((session) => getHeadingsByLineId(session, labels));
  const rows = Array.from(headingsByLineId, ([lineId, heading]) => ({ lineId, heading }));
  if (rows.length === 0) {
    return (
      <ScreenContent>
        {children}
        <EmptyState icon={ClipboardList} title={t('plan.emptyTitle')} message={t('plan.emptyMessage')} />
      </ScreenContent>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.lineId}
      renderItem={({ item, index }) => (
        <PlanLineCell
          {...item}
          {...cellProps}
          isFirst={index === 0 || item.heading !== rows[index - 1]?.heading}
          isLast={index === rows.length - 1 || item.heading !== rows[index + 1]?.heading}
        />
      )}
      drawDistance={drawDistance}
      ListHeaderComponent={<Column style={[layoutStyles.page, styles.header]}>{children}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  firstCell: { paddingTop: spacing.md },
});
