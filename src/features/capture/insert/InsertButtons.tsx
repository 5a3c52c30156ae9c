import { type Href, router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { INSERT_SOURCE_ICONS } from '../../../components/icons';
import type { InsertSource } from '../../../domain/template/template';
import { Button } from '../../../ui/Button';
import type { IconSource } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { sizes } from '../../../ui/theme';
import { useIsNarrow } from '../../../ui/useIsNarrow';

interface InsertLink {
  label: string;
  icon: IconSource;
  href: Href;
}

interface InsertButtonsProps {
  sources: readonly InsertSource[];
  /** The section that receives the result. */
  sectionId?: string;
  onNavigate?: () => void;
}

export function InsertButtons({ sources, sectionId, onNavigate }: InsertButtonsProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const hasEqualColumns = !useIsNarrow(sizes.tabletMinWidth);
  const params = sectionId === undefined ? {} : { sectionId };

  function getLinks(source: InsertSource): InsertLink[] {
    const icon = INSERT_SOURCE_ICONS[source];
    if (source !== 'medication') {
      return [
        {
          label: t(`common:insertSources.${source}`),
          icon,
          href: { pathname: '/calculator/[id]', params: { ...params, id: source } },
        },
      ];
    }
    return [
      {
        label: t('insert.scanPlan'),
        icon: ScanLine,
        href: { pathname: '/scanner', params: { ...params, mode: 'plan' } },
      },
      {
        label: t('insert.scanPackage'),
        icon: ScanBarcode,
        href: { pathname: '/scanner', params: { ...params, mode: 'package' } },
      },
      { label: t('insert.fromLibrary'), icon, href: { pathname: '/pick-medication', params } },
    ];
  }

  return (
    <Row wraps>
      {[...new Set(sources)].flatMap(getLinks).map(({ label, icon, href }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="secondary"
          isCompact
          style={[styles.button, hasEqualColumns && styles.equalColumn]}
          onPress={() => {
            onNavigate?.();
            Keyboard.dismiss();
            router.navigate(href);
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%' },
  equalColumn: { flexBasis: '48%' },
});
