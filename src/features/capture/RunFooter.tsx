import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { sizes } from '../../ui/theme';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { InsertSheet } from './insert/InsertSheet';
import { FullReport } from './preview/FullReport';
import { ReportExcerptButton } from './preview/ReportExcerptButton';

/** Keeps the preview and Send in reach. It has one row when `isWide`, and above the keyboard. */
export function RunFooter({ isWide }: { isWide: boolean }): ReactNode {
  const { t } = useTranslation('capture');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasIcons = !useIsNarrow(sizes.regularMinWidth);
  const [openSheet, setOpenSheet] = useState<'report' | 'insert'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function openSendScreen(): void {
    closeSheet();
    Keyboard.dismiss();
    router.navigate('/send');
  }

  const actionButtons = !isKeyboardVisible && (
    <Row>
      <Button
        label={t('insert.title')}
        icon={hasIcons ? Plus : undefined}
        variant="secondary"
        onPress={() => setOpenSheet('insert')}
      />
      <Button
        label={t('send')}
        icon={hasIcons ? SendHorizontal : undefined}
        onPress={openSendScreen}
        style={!isWide && layoutStyles.fill}
      />
    </Row>
  );

  return (
    <>
      <Row gap={isWide ? 'xl' : 'sm'}>
        <ReportExcerptButton onPress={() => setOpenSheet('report')} />
        {isKeyboardVisible && <IconButton icon={SendHorizontal} label={t('send')} onPress={openSendScreen} />}
        {isWide && actionButtons}
      </Row>
      {!isWide && actionButtons}
      {openSheet === 'insert' && <InsertSheet onClose={closeSheet} />}
      {openSheet === 'report' && (
        <Sheet
          title={t('preview.title')}
          onClose={closeSheet}
          footer={<Button label={t('send')} icon={SendHorizontal} onPress={openSendScreen} />}
        >
          <FullReport />
        </Sheet>
      )}
    </>
  );
}
