import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShareInputProblem, ShareInputResult } from '../../domain/sharing/shareInput';
import {
  normalizeCodeCharacters,
  separateTypedGroup,
  SPOKEN_CODE_LENGTH,
} from '../../domain/sharing/spokenCode';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { InlineError } from '../../ui/InlineError';
import { Row } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';

/** Further typing can resolve these, so they show only after a submit. */
const UNFINISHED_INPUT_PROBLEMS: readonly ShareInputProblem[] = ['empty', 'codeTooShort'];
const MAX_INPUT_HEIGHT = 240;

interface CodeFieldProps {
  text: string;
  /** The result of parsing `text`. */
  input: ShareInputResult;
  /** What the user tried without success since `text` last changed. */
  failedAction: 'submit' | 'paste' | undefined;
  onChangeText: (text: string) => void;
  onPaste: () => void;
  onSubmit: () => void;
}

export function CodeField({
  text,
  input,
  failedAction,
  onChangeText,
  onPaste,
  onSubmit,
}: CodeFieldProps): ReactNode {
  const { t } = useTranslation('sharing');
  const codeCharacters = normalizeCodeCharacters(text);
  const lengths = { length: codeCharacters?.length ?? 0, expectedLength: SPOKEN_CODE_LENGTH };
  const hasError =
    input.kind === 'invalid' &&
    (failedAction === 'submit' || !UNFINISHED_INPUT_PROBLEMS.includes(input.problem));
  return (
    <Card>
      <TextField
        label={t('receive.field')}
        placeholder="···· ···· ···· ···· ···· ···· ····"
        value={text}
        onChangeText={(newText) => onChangeText(separateTypedGroup(text, newText))}
        onSubmitEditing={onSubmit}
        error={hasError ? t(`inputProblems.${input.problem}`, lengths) : undefined}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="go"
        autoCapitalize="characters"
        textVariant="report"
        inputStyle={codeCharacters === undefined ? styles.messageInput : styles.codeInput}
      />
      <Row wraps style={styles.statusRow}>
        <View style={styles.status}>
          {input.kind === 'valid' && (
            <Badge tone="success" icon={Check} label={t(`receive.recognized.${input.credentials.kind}`)} />
          )}
          {input.kind === 'invalid' && !hasError && <Hint>{t('receive.characterCount', lengths)}</Hint>}
        </View>
        <Button
          label={t('receive.paste.action')}
          icon={ClipboardPaste}
          variant="secondary"
          isCompact
          onPress={onPaste}
        />
      </Row>
      {failedAction === 'paste' && <InlineError message={t('receive.paste.empty')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  codeInput: { minHeight: 80, maxHeight: MAX_INPUT_HEIGHT, fontSize: 20 },
  messageInput: { minHeight: 160, maxHeight: MAX_INPUT_HEIGHT },
  statusRow: { justifyContent: 'space-between' },
  status: { maxWidth: '100%' },
});
