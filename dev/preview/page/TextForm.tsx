import { useState } from 'react';

interface TextFormProps {
  label: string;
  placeholder: string;
  submitLabel: string;
  onSubmit(text: string): void;
}

export function TextForm({
  label,
  placeholder,
  submitLabel,
  onSubmit,
}: TextFormProps) {
  const [text, setText] = useState('');
  return (
    <form action={() => onSubmit(text.trim())}>
      <input
        aria-label={label}
        onChange={event => setText(event.target.value)}
        placeholder={placeholder}
        required
        value={text}
      />
      <button>{submitLabel}</button>
    </form>
  );
}
