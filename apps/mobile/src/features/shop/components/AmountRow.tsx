import { Row, Text } from '../../../components/ui';

interface AmountRowProps {
  label: string;
  amount: string;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, isTotal }: AmountRowProps) {
  const textProps = isTotal
    ? ({ size: 'headline', weight: 'bold' } as const)
    : ({ color: 'textSecondary' } as const);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
      isSpread
      canWrap
    >
      <Text {...textProps}>{label}</Text>
      <Text {...textProps} isTabular>
        {amount}
      </Text>
    </Row>
  );
}
