import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnsavedEdit } from '../../../state/useTemplates';
import { Column, layoutStyles } from '../../../ui/Layout';
import { spacing } from '../../../ui/theme';
import { FailedEditNotice } from '../FailedEditNotice';
import { useEditorSelector } from './editorContext';

/** Leaves room above the keyboard for the hint and one row of chips below the focused field. */
const FOCUSED_FIELD_CLEARANCE = 96;

export const EditorScrollContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(
  undefined,
);

/** The scrolling body of an editor view. It follows a dragged row, and a focused field that new rows push down. */
export function EditorScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const unsavedEdit = useUnsavedEdit(useEditorSelector(({ visibleTemplate }) => visibleTemplate.id));
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.assureFocusedInputVisible()}
    >
      <Column style={[layoutStyles.page, styles.content, { paddingBottom }]}>
        {unsavedEdit?.status === 'failed' && <FailedEditNotice template={unsavedEdit.template} />}
        <EditorScrollContext value={scrollRef}>{children}</EditorScrollContext>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.xs } });
