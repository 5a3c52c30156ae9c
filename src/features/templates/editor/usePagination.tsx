import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';
import { layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';

const PAGE_SIZE = 25;

interface Pagination<Element> {
  pageElements: Element[];
  startIndex: number;
  /** Empty while all elements fit on one page. */
  pageControls: ReactNode;
}

/** Bounds the rows of a list that cannot be virtualised. Appending an element turns to the last page. */
export function usePagination<Element>(elements: readonly Element[]): Pagination<Element> {
  const { t } = useTranslation('editor');
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  const [previousElements, setPreviousElements] = useState(elements);
  const lastPageIndex = Math.max(0, Math.ceil(elements.length / PAGE_SIZE) - 1);
  if (elements !== previousElements) {
    setPreviousElements(elements);
    if (elements.length > previousElements.length && elements.at(-1) !== previousElements.at(-1)) {
      setSelectedPageIndex(lastPageIndex);
    }
  }

  const pageIndex = Math.min(selectedPageIndex, lastPageIndex);
  // The last page is full too, so that the controls below the list stay where they are.
  const startIndex = Math.max(0, Math.min(pageIndex * PAGE_SIZE, elements.length - PAGE_SIZE));
  const pageElements = elements.slice(startIndex, startIndex + PAGE_SIZE);
  const pageControls = lastPageIndex > 0 && (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('pages.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => setSelectedPageIndex(pageIndex - 1)}
      />
      <Text variant="control" color="textSecondary" isBold isCentered style={layoutStyles.fill}>
        {t('pages.range', {
          first: startIndex + 1,
          last: startIndex + pageElements.length,
          total: elements.length,
        })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('pages.next')}
        isDisabled={pageIndex === lastPageIndex}
        onPress={() => setSelectedPageIndex(pageIndex + 1)}
      />
    </Row>
  );
  return { pageElements, startIndex, pageControls };
}
