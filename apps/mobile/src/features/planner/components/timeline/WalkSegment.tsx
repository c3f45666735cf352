import type { Leg } from '@taktline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../../theme';
import { getLegMinutes } from '../../../../utils/journeyTimes';
import { joinLabels } from '../../../../utils/transitLabels';
import { getStepFreeNote } from '../../utils/journeyNotes';
import { getTransferStatus } from '../../utils/transferStatus';
import { NoteBadge } from '../NoteBadge';

interface WalkSegmentProps {
  /** Null for a transfer without a walk. */
  walkLeg: Leg | null;
  /** The leg that a transfer leads to. */
  nextLeg?: Leg;
  isStepFree: boolean;
  action?: ReactNode;
}

export function WalkSegment({
  walkLeg,
  nextLeg,
  isStepFree,
  action,
}: WalkSegmentProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const transferStatus = nextLeg && getTransferStatus(nextLeg);
  const getLabels = (
    formatDistance: (meters: number) => string,
    formatDuration: (minutes: number) => string,
  ) =>
    walkLeg
      ? [
          t('journey.walk', {
            distance: formatDistance(walkLeg.walkMeters ?? 0),
          }),
          formatDuration(getLegMinutes(walkLeg)),
        ]
      : [
          t(
            transferStatus === 'inSeat'
              ? 'journey.inSeatTransfer'
              : 'journey.transferWithoutWalk',
          ),
        ];

  return (
    <Row canWrap style={styles.segment}>
      <Row
        accessible
        role="group"
        aria-label={joinLabels(
          getLabels(
            formatter.formatSpokenDistance,
            formatter.formatSpokenDuration,
          ),
        )}
      >
        <Text size="caption" color="textSecondary">
          {joinLabels(
            getLabels(formatter.formatDistance, formatter.formatDuration),
            ' · ',
          )}
        </Text>
      </Row>
      {transferStatus === 'tight' && <NoteBadge note="tightTransfer" />}
      {transferStatus === 'missed' && <NoteBadge note="missedTransfer" />}
      {isStepFree && walkLeg && !walkLeg.stepFree && (
        <NoteBadge note={getStepFreeNote([walkLeg])} />
      )}
      {action}
    </Row>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ segment: { paddingTop: 6, paddingBottom: spacing.lg } });
