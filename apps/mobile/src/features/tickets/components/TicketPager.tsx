import type { Ticket } from '@taktline/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton, Row, Text } from '../../../components/ui';

const SWIPE_DISTANCE_POINTS = 32;

interface TicketPagerProps {
  ticket: Ticket;
  /** The controls appear when it holds `ticket` and at least one other. */
  pages: Ticket[];
  children: ReactNode;
  onSelectTicket(ticket: Ticket): void;
}

export function TicketPager({
  ticket,
  pages,
  children,
  onSelectTicket,
}: TicketPagerProps) {
  const { t } = useTranslation();
  const index = pages.findIndex(({ id }) => id === ticket.id);
  const hasPages = index >= 0 && pages.length > 1;
  const describePage = ({ passenger }: Ticket, pageIndex: number) =>
    t('tickets.page', {
      number: pageIndex + 1,
      total: pages.length,
      passenger: t(`fares.passengers.${passenger}`),
    });

  function changePage(step: number) {
    const page = pages[index + step];
    if (page) {
      AccessibilityInfo.announceForAccessibility(
        describePage(page, index + step),
      );
      onSelectTicket(page);
    }
  }

  const swipe = Gesture.Pan()
    .enabled(hasPages)
    .activeOffsetX([-SWIPE_DISTANCE_POINTS, SWIPE_DISTANCE_POINTS])
    .failOffsetY([-SWIPE_DISTANCE_POINTS, SWIPE_DISTANCE_POINTS])
    .runOnJS(true)
    .onEnd(({ translationX }) => changePage(-Math.sign(translationX)));

  return (
    <>
      {hasPages && (
        <Row isSpread style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            label={t('tickets.previous')}
            isDisabled={index === 0}
            onPress={() => changePage(-1)}
          />
          <Text weight="bold" align="center" aria-live="polite">
            {describePage(ticket, index)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('tickets.next')}
            isDisabled={index === pages.length - 1}
            onPress={() => changePage(1)}
          />
        </Row>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({ controls: { marginVertical: -8 } });
