import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RunGate } from '../../components/draft/RunGate';
import { useKeepAwake } from '../../state/useKeepAwake';
import { Screen } from '../../ui/Screen';
import { sizes } from '../../ui/theme';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { RunForm } from './form/RunForm';
import { ReportPane } from './preview/ReportPane';
import { RunFooter } from './RunFooter';
import { RunHeader } from './RunHeader';

export function RunScreen(): ReactNode {
  const hasReportPane = !useIsNarrow(sizes.tabletMinWidth);
  useKeepAwake();
  return (
    <RunGate>
      <Screen
        header={<RunHeader />}
        footer={<RunFooter isWide={hasReportPane} />}
        isFullWidth={hasReportPane}
      >
        <View style={styles.panes}>
          <RunForm />
          {hasReportPane && <ReportPane />}
        </View>
      </Screen>
    </RunGate>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
