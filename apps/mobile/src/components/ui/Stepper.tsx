import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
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
  return (
    <Row role="group" aria-label={label} gap="md">
      <IconButton
        icon={Minus}
        variant="neutral"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text weight="bold" isTabular aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="neutral"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
