import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import type { ParseResult } from '../../utils/parse/parseResult';

/** Unfinished text is not an error until the typing pauses for this long or the field loses the focus. */
const ERROR_DELAY_MS = 2000;

interface ParsedFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error'
> {
  value: string | null;
  parse(text: string): ParseResult<string>;
  /** How a value is written in the field. `parse` must accept the result. */
  format?(value: string): string;
  /** Receives null for empty or invalid text, so that no earlier value outlives its text. */
  onChange(value: string | null): void;
}

/** A structured field. It keeps what was typed and says why it cannot be read. */
export function ParsedField({
  value,
  parse,
  format = String,
  onChange,
  ...fieldProps
}: ParsedFieldProps): ReactNode {
  const { t } = useTranslation();
  const storedValue = value || null;
  const storedText = storedValue === null ? '' : format(storedValue);
  const [text, setText] = useState(storedText);
  const [isTyping, setIsTyping] = useState(false);
  const result = parse(text);
  const parsedValue = result.ok ? result.value : null;

  // A value set from outside, as by a scan, replaces the text.
  const [previousValue, setPreviousValue] = useState(storedValue);
  if (storedValue !== previousValue) {
    setPreviousValue(storedValue);
    if (storedValue !== parsedValue) setText(storedText);
  }

  useEffect(() => {
    if (!isTyping) return;
    const timer = setTimeout(() => setIsTyping(false), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTyping, text]);

  function handleChangeText(newText: string): void {
    const newResult = parse(newText);
    const newValue = newResult.ok ? newResult.value : null;
    setText(newText);
    setIsTyping(!newResult.ok);
    if (newValue !== parsedValue) onChange(newValue);
  }

  const hasVisibleError = !result.ok && !isTyping && text.trim() !== '';
  return (
    <TextField
      maxLength={MAX_TEXT_LENGTH}
      {...fieldProps}
      value={text}
      error={hasVisibleError ? t(result.errorKey) : undefined}
      onChangeText={handleChangeText}
      onBlur={() => {
        setIsTyping(false);
        if (result.ok) setText(format(result.value));
      }}
    />
  );
}
