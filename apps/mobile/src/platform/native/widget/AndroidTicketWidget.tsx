import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import type { ColorName, Theme } from '../../../theme/tokens';
import type { WidgetEntry } from '../../widgetService';

interface AndroidTicketWidgetProps {
  entry: WidgetEntry | undefined;
  theme: Theme;
}

/** The library calls this as a plain function, so hooks and context are unavailable. */
export function AndroidTicketWidget({
  entry,
  theme,
}: AndroidTicketWidgetProps) {
  const styles = createStyles(theme, entry?.kind === 'tickets');
  return (
    <FlexWidget clickAction="OPEN_APP" style={styles.widget}>
      <TextWidget text={entry?.heading ?? 'Taktline'} style={styles.heading} />
      {(entry?.items ?? []).map(({ title, subtitle, url }) => (
        <FlexWidget
          key={url}
          accessibilityLabel={`${title}, ${subtitle}`}
          clickAction="OPEN_URI"
          clickActionData={{ uri: url }}
          style={styles.item}
        >
          <TextWidget
            text={title}
            maxLines={1}
            truncate="END"
            style={styles.title}
          />
          <TextWidget text={subtitle} maxLines={1} style={styles.subtitle} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function createStyles(
  { colors, fonts, radius, spacing, typography }: Theme,
  isTicket: boolean,
) {
  const getColor = (name: ColorName) => colors[name] as HexColor;
  const caption = {
    fontFamily: fonts.medium,
    fontSize: typography.caption.fontSize,
  };
  return {
    widget: {
      width: 'match_parent',
      height: 'match_parent',
      padding: spacing.md,
      flexGap: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: getColor('card'),
    },
    heading: { ...caption, color: getColor('textSecondary') },
    item: {
      flex: 1,
      width: 'match_parent',
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      backgroundColor: getColor(isTicket ? 'primaryFill' : 'control'),
    },
    title: {
      fontFamily: fonts.bold,
      fontSize: typography.label.fontSize,
      color: getColor(isTicket ? 'onFill' : 'text'),
    },
    subtitle: {
      ...caption,
      color: getColor(isTicket ? 'onFill' : 'textSecondary'),
    },
  } satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
}
