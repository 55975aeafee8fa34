import { useState } from 'react';

import { TextInput } from '@/components/ui/text-input';
import { useServices } from '@/context/runtime-context';
import { formatNumberInput, parseNumberInput } from '@/lib/number-input';

interface NumberControlProps {
  label: string;
  suffix: string;
  initialValue: number | null;
  /** Receives null for empty text. */
  onCommit(value: number | null): void;
}

/** Commits when editing ends, because each intermediate value of a weight would look like an unload. */
export function NumberControl({ label, suffix, initialValue, onCommit }: NumberControlProps) {
  const { decimalSeparator } = useServices();
  const [text, setText] = useState(formatNumberInput(initialValue));
  const [isEdited, setIsEdited] = useState(false);
  const result = text.trim() === '' ? { value: null } : parseNumberInput(text, { decimalSeparator });

  function handleChange(nextText: string) {
    setText(nextText);
    setIsEdited(true);
  }

  function handleBlur() {
    if (isEdited && 'value' in result) onCommit(result.value);
    setIsEdited(false);
  }

  return (
    <TextInput
      label={label}
      suffix={suffix}
      isNumeric
      enterKeyHint="done"
      value={text}
      error={'message' in result ? result.message : undefined}
      onChangeText={handleChange}
      onBlur={handleBlur}
    />
  );
}
