import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FocusEvent,
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { AppText } from './AppText';
import { FieldMessage, type FieldMessages } from './FieldMessage';
import { RADIUS, SIZES, SPACING, TEXT_STYLES } from './theme/tokens';
import { useColors } from './theme/useColors';

export interface TextFieldProps extends FieldMessages, Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** A longer edit is refused with a message, and the current text stays. */
  maxLength?: number;
  /** An icon or an `IconButton` inside the field. */
  trailing?: ReactNode;
  /** Moves the focus on. It turns the return key into "next". */
  onNext?(): void;
  ref?: Ref<TextInput | null>;
}

/** Autocorrection and autofill are off by default, so that the keyboard learns no patient's name. */
export function TextField({
  label,
  onChangeText,
  maxLength,
  trailing,
  onNext,
  error,
  warning,
  hint,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  const [isFocused, setIsFocused] = useState(false);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const visibleError = isOverLimit ? t('common.textTooLong', { maxLength }) : error;
  const idleBorderColor = isFocused ? colors.primary : colors.outline;

  function handleChangeText(text: string): void {
    const isTooLong = maxLength !== undefined && text.length > maxLength;
    setIsOverLimit(isTooLong);
    if (!isTooLong) onChangeText(text);
  }

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    // iOS applies `selectTextOnFocus` only in `focus()`, which `autoFocus` does not call.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
      inputRef.current?.setSelection(0, inputProps.value.length);
    }
    onFocus?.(event);
  }

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: visibleError ? colors.danger : idleBorderColor },
          (isFocused || visibleError !== undefined) && styles.emphasizedBox,
        ]}
      >
        <Pressable
          style={styles.texts}
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
        >
          <AppText variant="secondary" color="muted" aria-hidden>
            {label}
          </AppText>
          <TextInput
            autoCorrect={false}
            autoComplete="off"
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            // An iOS number pad has no return key. React Native adds one above it, by default in English.
            inputAccessoryViewButtonLabel={t(onNext ? 'common.nextField' : 'common.endInput')}
            {...(onNext && {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => onNext(),
            })}
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            accessibilityHint={visibleError ?? hint}
            onChangeText={handleChangeText}
            onFocus={handleFocus}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, { color: colors.text }, inputProps.multiline && styles.multilineInput]}
          />
        </Pressable>
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldMessage error={visibleError} warning={warning} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // Border and padding add up to 2 in both states, so that focusing moves nothing.
  box: { flexDirection: 'row', borderRadius: RADIUS, borderWidth: 1, padding: 1 },
  emphasizedBox: { borderWidth: 2, padding: 0 },
  texts: { flex: 1, paddingHorizontal: SPACING.lg - 2, paddingVertical: SPACING.sm },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: 28,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 78,
    maxHeight: 220,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: {
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.xs,
  },
});
