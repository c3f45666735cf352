import { azteccode, drawingSVG } from 'bwip-js/generic';
import { useMemo } from 'react';
import type { BarcodeViewProps } from '../../../apps/mobile/src/platform/platformComponents';

export function BarcodeView({ value, size }: BarcodeViewProps) {
  const imageUrl = useMemo(() => {
    const svg = azteccode({ bcid: 'azteccode', text: value }, drawingSVG());
    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
  }, [value]);
  return (
    <img
      alt=""
      data-testid="barcode"
      draggable={false}
      height={size}
      src={imageUrl}
      width={size}
    />
  );
}
