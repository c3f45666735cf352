import { transparentize } from 'color2k';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { TONES, useStyles, useTheme, type Theme, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Makes the whole banner one button with a chevron. */
  onPress?(): void;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  onPress,
}: BannerProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  useAnnouncement(tone === 'danger' ? title : null);
  const { foreground, background } = TONES[tone];
  const style = [
    styles.banner,
    {
      backgroundColor: colors[background],
      borderColor: transparentize(colors[foreground], 0.75),
    },
  ];
  const content = (
    <>
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.texts}>
        <Text size="label" weight="semibold" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text size="label" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon icon={ChevronRight} size={16} color={foreground} />
    </Touchable>
  ) : (
    <View accessible role="status" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderWidth: 1,
      borderRadius: radius.card,
    },
    texts: { flex: 1 },
  });
