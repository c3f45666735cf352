import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StepperProps {
  /** Names the counted thing for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(nextValue: number) {
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <Row role="group" aria-label={label} gap="md">
      <IconButton
        icon={Minus}
        variant="neutral"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text weight="bold" isTabular aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="neutral"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}
