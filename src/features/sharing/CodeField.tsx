import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ShareInputProblem, ShareInputResult } from '../../domain/sharing/shareInput';
import { normalizeCodeCharacters, SPOKEN_CODE_LENGTH } from '../../domain/sharing/spokenCode';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';

/** Further typing can resolve these, so they show only after a submit. */
const UNFINISHED_INPUT_PROBLEMS: readonly ShareInputProblem[] = ['empty', 'codeTooShort'];

interface CodeFieldProps {
  text: string;
  /** The result of parsing `text`. */
  input: ShareInputResult;
  isSubmitted: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function CodeField({ text, input, isSubmitted, onChangeText, onSubmit }: CodeFieldProps): ReactNode {
  const { t } = useTranslation('sharing');
  const codeCharacters = normalizeCodeCharacters(text);
  const lengths = { length: codeCharacters?.length ?? 0, expectedLength: SPOKEN_CODE_LENGTH };
  const hasError =
    input.kind === 'invalid' && (isSubmitted || !UNFINISHED_INPUT_PROBLEMS.includes(input.problem));
  return (
    <Card style={styles.card}>
      <TextField
        label={t('receive.field')}
        placeholder="XXXX XXXX XXXX XXXX XXXX XXXX XXXX"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        error={hasError ? t(`inputProblems.${input.problem}`, lengths) : undefined}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="go"
        autoCapitalize="characters"
        textVariant="report"
        inputStyle={[styles.input, codeCharacters !== undefined && styles.codeInput]}
      />
      {input.kind === 'valid' && (
        <Badge tone="success" icon={Check} label={t(`receive.recognized.${input.credentials.kind}`)} />
      )}
      {input.kind === 'invalid' && !hasError && <Hint>{t('receive.characterCount', lengths)}</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  input: { minHeight: 104, maxHeight: 240 },
  codeInput: { fontSize: 22 },
});
