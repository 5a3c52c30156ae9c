import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../../components/StackHeader';
import { useTemplateExport } from '../../../components/templates/useTemplateExport';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { openShareScreen } from '../templateNavigation';
import { useEditorActions, useEditorSelector } from './editorContext';
import { EditorMenuSheet } from './sheets/EditorMenuSheet';
import { type SaveStatus, useAutosave } from './useAutosave';

const STATUS_ICONS = { new: Pencil, saving: RefreshCw, saved: Check, failed: CircleAlert };

export function EditorHeader({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation('templates');
  const name = useEditorSelector(({ history }) => history.present.name);
  const kind = useEditorSelector(({ history }) => history.present.kind);
  const isMenuOpen = useEditorSelector(({ sheet }) => sheet?.kind === 'menu');
  const { status, flushChanges } = useAutosave(isNew);
  const { exportTemplates, overlay } = useTemplateExport();
  const title = name.trim() || t(`kinds.${kind}.name`);
  return (
    <StackHeader title={title} subtitle={<SaveStatusLabel status={status} />}>
      <HeaderButtons />
      {isMenuOpen && (
        <EditorMenuSheet
          title={title}
          canShare={status !== 'new'}
          onShare={() => openShareScreen(flushChanges())}
          onExport={() => void exportTemplates([flushChanges()])}
        />
      )}
      {overlay}
    </StackHeader>
  );
}

function SaveStatusLabel({ status }: { status: SaveStatus }): ReactNode {
  const { t } = useTranslation('editor');
  const color = status === 'failed' ? 'danger' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon source={STATUS_ICONS[status]} color={color} size={14} />
      <Text variant="caption" color={color} isBold={status === 'failed'} style={layoutStyles.shrink}>
        {t(`saveStatus.${status}`)}
      </Text>
    </Row>
  );
}

const HeaderButtons = memo(function HeaderButtons(): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { undoEdit, redoEdit, setLocation } = useEditorActions();
  const hasFastEntry = useEditorSelector(({ fastEntry }) => Boolean(fastEntry?.text.trim()));
  const canUndo = useEditorSelector(({ history }) => history.past.length > 0) || hasFastEntry;
  const canRedo = useEditorSelector(({ history }) => history.future.length > 0) && !hasFastEntry;
  return (
    <Row style={styles.buttons}>
      <IconButton icon={Undo2} label={t('undo')} isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon={Redo2} label={t('redo')} isDisabled={!canRedo} onPress={redoEdit} />
      <IconButton
        icon={Ellipsis}
        label={t('common:moreActions')}
        onPress={() => setLocation({ sheet: { kind: 'menu' } })}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ buttons: { gap: 0 } });
