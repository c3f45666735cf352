import Calendar from 'lucide-react-native/icons/calendar';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ErrorText,
  IconButton,
  Row,
  SegmentedControl,
} from '../../../components/ui';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useRegion } from '../../../hooks/useRegion';
import { useStyles, type Theme } from '../../../theme';
import { isSameEndpoint } from '../../../utils/journeyEndpoint';
import type { RoutingOptions } from '../../../utils/routingOptions';
import { joinLabels } from '../../../utils/transitLabels';
import { useTimeSelectionLabels } from '../hooks/useTimeSelectionLabels';
import { describeRoutingOptions } from '../utils/searchLabels';
import { resolveTimeInput, type TimeInput } from '../utils/timeInput';
import { EndpointFields, type EndpointFieldsProps } from './EndpointFields';
import { ModeFilter } from './ModeFilter';
import { RoutingOptionsSheet } from './RoutingOptionsSheet';
import { TimeSheet } from './TimeSheet';

export interface SearchFormProps extends EndpointFieldsProps {
  timeInput: TimeInput;
  options: RoutingOptions;
  nowMs: number;
  onChangeTimeInput(input: TimeInput): void;
  onChangeOptions(changedOptions: Partial<RoutingOptions>): void;
  onSearch(): void;
}

export function SearchForm({
  timeInput,
  options,
  nowMs,
  onChangeTimeInput,
  onChangeOptions,
  onSearch,
  ...endpointProps
}: SearchFormProps) {
  const { t } = useTranslation();
  const { timeZone } = useRegion();
  const styles = useStyles(createStyles);
  const [openSheet, setOpenSheet] = useState<'time' | 'options' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const time = resolveTimeInput(timeInput, nowMs, timeZone);
  // Any label other than "Now" needs a row of its own.
  const isSingleRow = !useIsNarrow() && time.type === 'now';
  const timeLabel = useTimeSelectionLabels(time, nowMs).short;
  const optionLabels = describeRoutingOptions(t, options);
  const { from, to } = endpointProps;
  const hasEqualEndpoints =
    from !== null && to !== null && isSameEndpoint(from, to);

  return (
    <Card style={styles.card}>
      <EndpointFields {...endpointProps} />
      {hasEqualEndpoints && (
        <ErrorText>{t('planner.equalEndpoints')}</ErrorText>
      )}
      <View style={[styles.timeControls, isSingleRow && styles.singleRow]}>
        <SegmentedControl<'depart' | 'arrive'>
          label={t('planner.time.direction')}
          options={[
            { value: 'depart', label: t('planner.time.depart') },
            { value: 'arrive', label: t('planner.time.arrive') },
          ]}
          value={timeInput.type === 'arrive' ? 'arrive' : 'depart'}
          onChange={type => onChangeTimeInput({ ...timeInput, type })}
          style={isSingleRow && styles.filling}
        />
        <Row>
          <Button
            variant="neutral"
            isCompact
            icon={Calendar}
            label={timeLabel}
            accessibilityLabel={t('planner.time.button', { time: timeLabel })}
            onPress={() => setOpenSheet('time')}
            style={!isSingleRow && styles.filling}
          />
          <IconButton
            variant="neutral"
            icon={SlidersHorizontal}
            label={joinLabels([t('planner.options.title'), ...optionLabels])}
            count={optionLabels.length}
            countColor="primaryFill"
            onPress={() => setOpenSheet('options')}
          />
        </Row>
      </View>
      <ModeFilter
        excludedModes={options.excludedModes}
        onChange={excludedModes => onChangeOptions({ excludedModes })}
      />
      <Button
        icon={Search}
        label={t('planner.search')}
        isDisabled={hasEqualEndpoints}
        onPress={onSearch}
      />
      <TimeSheet
        isOpen={openSheet === 'time'}
        input={timeInput}
        nowMs={nowMs}
        onChange={onChangeTimeInput}
        onClose={closeSheet}
      />
      <RoutingOptionsSheet
        isOpen={openSheet === 'options'}
        options={options}
        onChange={onChangeOptions}
        onClose={closeSheet}
      />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: spacing.sm },
    timeControls: { gap: spacing.sm },
    singleRow: { flexDirection: 'row' },
    filling: { flex: 1 },
  });
