import { MAX_ITEM_QUANTITY } from '@taktline/core';
import { Row, Stepper, Text } from '../../../components/ui';

interface LabeledStepperProps {
  label: string;
  value: number;
  min: number;
  onChange(value: number): void;
}

export function LabeledStepper(stepperProps: LabeledStepperProps) {
  return (
    <Row isSpread canWrap>
      <Text weight="semibold" aria-hidden>
        {stepperProps.label}
      </Text>
      <Stepper {...stepperProps} max={MAX_ITEM_QUANTITY} />
    </Row>
  );
}
