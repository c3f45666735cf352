import { normalizeVoucherCode } from '@taktline/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import { getCartItems } from '../../../store/cartLines';
import type { VoucherForm } from '../components/VoucherCard';

export function useVoucherForm(): VoucherForm {
  const { api, stores } = useAppServices();
  const [input, setInput] = useState('');
  const quote = useMutation({
    mutationFn: (voucherCode: string) =>
      api.shop.quoteCart({
        items: getCartItems(stores.cart.getState().lines),
        voucherCode,
      }),
    onSuccess({ voucher, voucherCode }) {
      setInput('');
      if (voucher && voucherCode) {
        void stores.cart.updateState(() => ({
          voucher: { ...voucher, code: voucherCode },
        }));
      }
    },
  });
  return {
    input,
    errorCode: getQueryErrorCode(quote),
    isChecking: quote.isPending,
    onChangeInput(text) {
      setInput(text);
      quote.reset();
    },
    onApply() {
      const voucherCode = normalizeVoucherCode(input);
      if (voucherCode && !quote.isPending) {
        quote.mutate(voucherCode);
      }
    },
    onRemove: () => stores.cart.updateState(() => ({ voucher: null })),
  };
}
