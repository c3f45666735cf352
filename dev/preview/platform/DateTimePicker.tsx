import { getLocalTime, resolveLocalTime } from '@taktline/core';
import { useState, type ChangeEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../../apps/mobile/src/hooks/useFormatter';
import type { DateTimePickerProps } from '../../../apps/mobile/src/platform/platformComponents';
import { useTheme, type Theme } from '../../../apps/mobile/src/theme';

const CONTAINER_STYLE = {
  position: 'relative',
  display: 'grid',
  maxWidth: '100%',
} as const;
const COVER_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeContent: 'center',
  pointerEvents: 'none',
} as const;

function createInputStyle(theme: Theme, fontScale: number) {
  return {
    boxSizing: 'border-box',
    maxWidth: '100%',
    minHeight: theme.sizes.touchTarget,
    padding: `0 ${theme.spacing.md}px`,
    border: 0,
    borderRadius: theme.radius.control,
    background: theme.colors.control,
    color: theme.colors.text,
    colorScheme: theme.name,
    fontFamily: theme.fonts.semibold,
    fontSize: theme.typography.body.fontSize * fontScale,
  } as const;
}

export function DateTimePicker({
  mode,
  label,
  valueMs,
  minimumMs,
  maximumMs,
  timeZone,
  language,
  onChange,
}: DateTimePickerProps) {
  const { formatDateWithYear, formatTime } = useFormatter();
  const style = createInputStyle(useTheme(), useWindowDimensions().fontScale);
  // Typing passes through values that are incomplete or out of range.
  const [draftText, setDraftText] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const localTime = getLocalTime(valueMs, timeZone);
  const timeText = formatTime(valueMs);
  const formatLimit = (limitMs?: number) =>
    mode === 'date' && limitMs !== undefined
      ? getLocalTime(limitMs, timeZone).date
      : undefined;

  function changeValue({ target }: ChangeEvent<HTMLInputElement>) {
    setDraftText(target.validity.valid ? undefined : target.value);
    if (target.validity.valid) {
      const [hours, minutes] = target.value.split(':').map(Number);
      const change =
        mode === 'date' ? { date: target.value } : { hours, minutes };
      const timeMs = resolveLocalTime({ ...localTime, ...change }, timeZone);
      onChange(
        Math.min(
          Math.max(timeMs, minimumMs ?? -Infinity),
          maximumMs ?? Infinity,
        ),
      );
    }
  }

  // An input uses the browser's format, so the app's format covers it until it is edited.
  return (
    <div style={CONTAINER_STYLE}>
      <input
        aria-label={label}
        lang={language}
        max={formatLimit(maximumMs)}
        min={formatLimit(minimumMs)}
        onBlur={() => {
          setDraftText(undefined);
          setIsFocused(false);
        }}
        onFocus={() => setIsFocused(true)}
        onChange={changeValue}
        required
        style={style}
        type={mode}
        value={draftText ?? (mode === 'date' ? localTime.date : timeText)}
      />
      {!isFocused && (
        <span aria-hidden style={{ ...style, ...COVER_STYLE }}>
          {mode === 'date' ? formatDateWithYear(valueMs) : timeText}
        </span>
      )}
    </div>
  );
}
