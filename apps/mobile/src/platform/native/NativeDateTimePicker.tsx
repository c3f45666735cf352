import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '../../components/ui';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../platformComponents';

function getPickerOptions(props: DateTimePickerProps) {
  const { minimumMs, maximumMs } = props;
  return {
    mode: props.mode,
    value: new Date(props.valueMs),
    minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
    maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
    timeZoneName: props.timeZone,
    onValueChange: (_event: unknown, date: Date) =>
      props.onChange(date.getTime()),
  };
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const theme = useTheme();
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      accessibilityLabel={props.label}
      accentColor={theme.colors.primary}
      display="compact"
      // British English has the 24-hour clock that the rest of the app shows.
      locale={props.language === 'en' ? 'en-GB' : props.language}
      themeVariant={theme.name}
    />
  );
}

/** Android has only a dialog, so the field is a button. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { formatDateWithYear, formatTime } = useFormatter();
  const valueText =
    props.mode === 'date'
      ? formatDateWithYear(props.valueMs)
      : formatTime(props.valueMs);
  return (
    <Button
      label={valueText}
      accessibilityLabel={`${props.label}, ${valueText}`}
      variant="neutral"
      isCompact
      onPress={() =>
        DateTimePickerAndroid.open({
          ...getPickerOptions(props),
          is24Hour: true,
        })
      }
    />
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
