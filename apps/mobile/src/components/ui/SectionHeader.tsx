import { StyleSheet } from 'react-native';
import type { LabeledAction } from './LabeledAction';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction & { accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" weight="bold">
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text size="label" weight="semibold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as high as a touch target and overlaps the gaps around it.
  header: { minHeight: 44, marginTop: -6, marginBottom: -10 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
