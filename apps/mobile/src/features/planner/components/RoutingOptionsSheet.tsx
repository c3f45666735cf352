import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/modals';
import {
  Button,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../theme';
import {
  EXTRA_TRANSFER_MINUTES,
  TRANSFER_LIMITS,
  WALK_SPEEDS,
  type RoutingOptions,
} from '../../../utils/routingOptions';

interface RoutingOptionsSheetProps {
  isOpen: boolean;
  options: RoutingOptions;
  onChange(changedOptions: Partial<RoutingOptions>): void;
  onClose(): void;
}

function OptionGroup<Value>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <View style={useStyles(createStyles).group}>
      <Text weight="semibold">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

export function RoutingOptionsSheet({
  isOpen,
  options,
  onChange,
  onClose,
}: RoutingOptionsSheetProps) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatter();
  return (
    <Sheet isOpen={isOpen} title={t('planner.options.title')} onClose={onClose}>
      <OptionGroup
        label={t('planner.options.walkSpeed')}
        options={WALK_SPEEDS.map(value => ({
          value,
          label: t(`planner.options.walkSpeeds.${value}`),
        }))}
        value={options.walkSpeed}
        onChange={walkSpeed => onChange({ walkSpeed })}
      />
      <OptionGroup
        label={t('planner.options.extraTime')}
        options={EXTRA_TRANSFER_MINUTES.map(value =>
          value === 0
            ? { value, label: t('planner.options.noExtraTime') }
            : {
                value,
                label: formatDuration(value),
                accessibilityLabel: formatSpokenDuration(value),
              },
        )}
        value={options.extraTransferMinutes}
        onChange={extraTransferMinutes => onChange({ extraTransferMinutes })}
      />
      <OptionGroup
        label={t('planner.options.transfers')}
        options={[
          { value: null, label: t('planner.options.noTransferLimit') },
          ...TRANSFER_LIMITS.map(value => ({
            value,
            label: t('planner.options.transferLimit', { count: value }),
          })),
        ]}
        value={options.maxTransfers}
        onChange={maxTransfers => onChange({ maxTransfers })}
      />
      <SwitchRow
        title={t('planner.options.stepFree')}
        subtitle={t('planner.options.stepFreeHint')}
        value={options.isStepFree}
        onChange={isStepFree => onChange({ isStepFree })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ group: { gap: spacing.sm, marginTop: spacing.xs } });
