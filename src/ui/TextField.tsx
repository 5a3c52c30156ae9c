import { type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconSource } from './Icon';
import { InlineError } from './InlineError';
import { Column } from './Layout';
import { Text } from './Text';
import { radii, sizes, spacing, typography, useTheme } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'defaultValue'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only, where the surroundings already name the field. */
  isLabelHidden?: boolean;
  error?: string;
  /** Hides `error` while the field has the focus, for text that further typing can make valid. */
  isIncomplete?: boolean;
  unit?: string;
  icon?: IconSource;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  textVariant?: 'body' | 'heading' | 'report';
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

/** Autofill, autocorrection and suggestions are off: they change words and let the keyboard learn patient data. */
const PRIVATE_INPUT_PROPS: TextInputProps = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
  textContentType: 'none',
};

/**
 * Keeps typed text that differs from `value` for one render. In a sheet, the new `value` arrives one render
 * after the keystroke; with the old one, React Native would reset the native text and move the cursor.
 */
function usePendingText(value: string): [string | undefined, (text: string) => void] {
  const [pendingText, setPendingText] = useState<string>();
  useLayoutEffect(() => {
    if (pendingText !== value) {
      // eslint-disable-next-line react-hooks/set-state-in-effect -- joins the render that SheetPortal schedules
      setPendingText(undefined);
    }
  }, [pendingText, value]);
  return [pendingText, setPendingText];
}

/** Returns the props for a Next key that calls `onNext` or, without it, for a Done key. */
export function getReturnKeyProps(
  onNext: (() => void) | undefined,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return onNext
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : { enterKeyHint: 'done', submitBehavior: 'blurAndSubmit' };
}

export function TextField({
  value,
  onChangeText,
  label,
  isLabelHidden,
  error,
  isIncomplete,
  unit,
  icon,
  accessory,
  textVariant = 'body',
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [pendingText, setPendingText] = usePendingText(value);
  const visibleError = isFocused && isIncomplete ? undefined : error;
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = visibleError ? colors.danger : validBorderColor;
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor, outlineColor: borderColor },
          inputProps.multiline && styles.multilineFrame,
          isFocused && styles.focusedFrame,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon source={icon} color="textSecondary" size={20} />
          </View>
        )}
        <TextInput
          {...PRIVATE_INPUT_PROPS}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          value={pendingText ?? value}
          onChangeText={(text) => {
            setPendingText(text);
            onChangeText(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            // lineHeight is left out: iOS misplaces single-line input text that has one.
            { fontSize: typography[textVariant].fontSize, fontFamily: typography[textVariant].fontFamily },
            { color: colors.text },
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
        />
        {unit ? (
          <Text variant="caption" color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {accessory}
      </View>
      {visibleError ? <InlineError message={visibleError} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.control },
  /** Keeps the accessory beside the last line, however long the text is. */
  multilineFrame: { alignItems: 'flex-end' },
  focusedFrame: { outlineStyle: 'solid', outlineWidth: 1 },
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { paddingTop: spacing.md, paddingBottom: spacing.md, verticalAlign: 'top' },
  unit: { flexShrink: 1, paddingRight: spacing.md },
});
