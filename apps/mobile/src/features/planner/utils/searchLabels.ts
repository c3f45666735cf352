import { getServiceDate, type TransitMode } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import type { TimeSelection } from '../../../utils/journeySearch';
import type { RoutingOptions } from '../../../utils/routingOptions';

interface LabelContext {
  t: TFunction;
  formatter: Formatter;
  nowMs: number;
  timeZone: string;
}

/** `short` fits the planner's time button, and `long` is the subtitle of the results. */
export function describeTimeSelection(
  time: TimeSelection,
  { t, formatter, nowMs, timeZone }: LabelContext,
) {
  if (time.type === 'now') {
    return { short: t('planner.time.now'), long: t('planner.time.fromNow') };
  }
  const values = {
    day: formatter.formatDay(time.timeMs, nowMs),
    time: formatter.formatTime(time.timeMs),
  };
  if (time.type === 'last') {
    const isCurrentServiceDay =
      getServiceDate(time.timeMs, timeZone) === getServiceDate(nowMs, timeZone);
    const label = isCurrentServiceDay
      ? t('planner.time.lastTonight')
      : t('planner.time.lastOnDay', values);
    return { short: label, long: label };
  }
  return {
    short: formatter.isSameDay(time.timeMs, nowMs)
      ? values.time
      : `${values.day}, ${values.time}`,
    long: t(
      time.type === 'depart'
        ? 'planner.time.departAt'
        : 'planner.time.arriveBy',
      values,
    ),
  };
}

/** One label for each option of the options sheet that differs from its default. */
export function describeRoutingOptions(
  t: TFunction,
  options: RoutingOptions,
): string[] {
  const { walkSpeed, extraTransferMinutes, maxTransfers, isStepFree } = options;
  return [
    isStepFree && t('planner.options.stepFree'),
    walkSpeed !== 'normal' && t(`planner.options.walkSummaries.${walkSpeed}`),
    extraTransferMinutes > 0 &&
      t('planner.options.extraTimeSummary', { minutes: extraTransferMinutes }),
    maxTransfers !== null &&
      t('planner.options.transferLimitSummary', { count: maxTransfers }),
  ].filter(label => label !== false);
}

export function describeExcludedModes(
  t: TFunction,
  { excludedModes }: RoutingOptions,
  regionModes: TransitMode[],
): string[] {
  const modeNames = regionModes
    .filter(mode => excludedModes.includes(mode))
    .map(mode => t(`transit.modes.${mode}`));
  return modeNames.length > 0
    ? [t('planner.options.excludedModes', { modes: modeNames.join(', ') })]
    : [];
}
