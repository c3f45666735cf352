import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { createStyles } from './accountCard.styles';

interface IntroCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function IntroCard({ title, message, children }: IntroCardProps) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.group}>
        <Text role="heading" size="title" weight="bold">
          {title}
        </Text>
        <Text size="label" color="textSecondary">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
