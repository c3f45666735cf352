import { MINUTE_MS, resolveLocalTime } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import {
  Button,
  Chip,
  Divider,
  Row,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegion } from '../../../hooks/useRegion';
import { usePlatform } from '../../../platform/usePlatform';
import {
  DEPART_NOW,
  resolveTimeInput,
  type TimeInput,
} from '../utils/timeInput';

const OFFSET_MINUTES = [15, 30, 60];

interface TimeSheetProps {
  isOpen: boolean;
  input: TimeInput;
  nowMs: number;
  onChange(input: TimeInput): void;
  onClose(): void;
}

export function TimeSheet({
  isOpen,
  input,
  nowMs,
  onChange,
  onClose,
}: TimeSheetProps) {
  const { t } = useTranslation();
  const { language, formatDuration, formatSpokenDuration } = useFormatter();
  const { timeZone, timetable } = useRegion();
  const { DateTimePicker } = usePlatform().components;
  const time = resolveTimeInput(input, nowMs, timeZone);
  const isLast = input.type === 'last';
  const pickerProps = {
    valueMs: time.type === 'now' ? nowMs : time.timeMs,
    timeZone,
    language,
    onChange: (timeMs: number) => onChange({ ...input, timeMs }),
  };

  function selectPreset(preset: TimeInput) {
    onChange(preset);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(
        input.type === 'arrive'
          ? 'planner.time.arrivalTitle'
          : 'planner.time.departureTitle',
      )}
      onClose={onClose}
    >
      <Row gap="xs" canWrap>
        <Chip
          isStretched
          label={t('planner.time.now')}
          isSelected={time.type === 'now'}
          onPress={() => selectPreset(DEPART_NOW)}
        />
        {OFFSET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            isStretched
            label={t('planner.time.offset', {
              duration: formatDuration(minutes),
            })}
            accessibilityLabel={t('planner.time.offset', {
              duration: formatSpokenDuration(minutes),
            })}
            onPress={() =>
              selectPreset({
                type: isLast ? 'depart' : input.type,
                timeMs: nowMs + minutes * MINUTE_MS,
              })
            }
          />
        ))}
      </Row>
      <Row isSpread canWrap>
        <Text weight="semibold">{t('planner.time.date')}</Text>
        <DateTimePicker
          {...pickerProps}
          mode="date"
          label={t('planner.time.date')}
          minimumMs={resolveLocalTime(
            { date: timetable.validFrom, hours: 0, minutes: 0 },
            timeZone,
          )}
          maximumMs={resolveLocalTime(
            { date: timetable.validTo, hours: 23, minutes: 59 },
            timeZone,
          )}
        />
      </Row>
      {!isLast && (
        <Row isSpread canWrap>
          <Text weight="semibold">{t('planner.time.time')}</Text>
          <DateTimePicker
            {...pickerProps}
            mode="time"
            label={t('planner.time.time')}
          />
        </Row>
      )}
      <TimeZoneNote timeMs={pickerProps.valueMs} />
      <Divider />
      <SwitchRow
        title={t('planner.time.last')}
        subtitle={t('planner.time.lastHint')}
        value={isLast}
        onChange={isEnabled =>
          onChange({ ...input, type: isEnabled ? 'last' : 'depart' })
        }
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
