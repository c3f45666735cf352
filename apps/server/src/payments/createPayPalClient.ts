import type { Clock } from '../clock';
import {
  createOrderRequestBody,
  type PaymentRequest,
} from './createOrderRequestBody';
import {
  createPayPalTransport,
  type PayPalSettings,
} from './createPayPalTransport';
import { createPayPalMoney } from './money';
import { hasResponseStatus, PayPalError } from './PayPalError';
import {
  CaptureSchema,
  findApprovalUrl,
  PayPalOrderSchema,
  PayPalRefundSchema,
  VerificationSchema,
  type PayPalCapture,
} from './payPalSchemas';
import type { WebhookSignature } from './webhookEvents';

const REFUSAL_ISSUES = [
  'COMPLIANCE_VIOLATION',
  'INSTRUMENT_DECLINED',
  'MAX_NUMBER_OF_PAYMENT_ATTEMPTS_EXCEEDED',
  'PAYEE_BLOCKED_TRANSACTION',
  'PAYER_ACCOUNT_LOCKED_OR_CLOSED',
  'PAYER_ACCOUNT_RESTRICTED',
  'PAYER_CANNOT_PAY',
  'PAYMENT_DENIED',
  'REDIRECT_PAYER_FOR_ALTERNATE_FUNDING',
  'TRANSACTION_BLOCKED_BY_PAYEE',
  'TRANSACTION_LIMIT_EXCEEDED',
  'TRANSACTION_RECEIVING_LIMIT_EXCEEDED',
  'TRANSACTION_REFUSED',
];
const APPROVAL_ISSUES = ['ORDER_NOT_APPROVED', 'PAYER_ACTION_REQUIRED'];

type CaptureResult =
  | { outcome: 'created'; capture: PayPalCapture }
  | { outcome: 'approval_required'; approvalUrl: string | undefined }
  | { outcome: 'refused' }
  | { outcome: 'unknown' };

interface RefundRequest {
  id: string;
  captureId: string;
  amountCents: number;
  currency: string;
  requestId: string;
}

export function createPayPalClient(settings: PayPalSettings, clock: Clock) {
  const sendRequest = createPayPalTransport(settings, clock);
  return {
    async createOrder(payment: PaymentRequest, requestId: string) {
      const { id, approvalUrl } = await sendRequest(
        '/v2/checkout/orders',
        PayPalOrderSchema,
        { json: JSON.stringify(createOrderRequestBody(payment)), requestId },
      );
      if (approvalUrl === undefined) {
        throw new PayPalError(`PayPal order ${id} has no approval link`);
      }
      return { paymentId: id, approvalUrl };
    },

    /** Null when PayPal no longer has the order. */
    getOrder: (paymentId: string) =>
      sendRequest(`/v2/checkout/orders/${paymentId}`, PayPalOrderSchema).catch(
        error => (hasResponseStatus(error, 404) ? null : Promise.reject(error)),
      ),

    /** Throws for every error that leaves the outcome open. */
    async captureOrder(
      paymentId: string,
      requestId: string,
    ): Promise<CaptureResult> {
      try {
        const { capture } = await sendRequest(
          `/v2/checkout/orders/${paymentId}/capture`,
          PayPalOrderSchema,
          { json: '{}', requestId },
        );
        return capture
          ? { outcome: 'created', capture }
          : { outcome: 'unknown' };
      } catch (error) {
        if (error instanceof PayPalError && error.hasIssue(REFUSAL_ISSUES)) {
          return { outcome: 'refused' };
        }
        if (error instanceof PayPalError && error.hasIssue(APPROVAL_ISSUES)) {
          const approvalUrl = findApprovalUrl(error.response?.links ?? []);
          return { outcome: 'approval_required', approvalUrl };
        }
        throw error;
      }
    },

    getCapture: (captureId: string) =>
      sendRequest(`/v2/payments/captures/${captureId}`, CaptureSchema),

    refundCapture: (refund: RefundRequest) =>
      sendRequest(
        `/v2/payments/captures/${refund.captureId}/refund`,
        PayPalRefundSchema,
        {
          json: JSON.stringify({
            amount: createPayPalMoney(refund.amountCents, refund.currency),
            custom_id: refund.id,
          }),
          requestId: refund.requestId,
        },
      ),

    getRefund: (refundId: string) =>
      sendRequest(`/v2/payments/refunds/${refundId}`, PayPalRefundSchema),

    /** `eventJson` must be valid JSON. It is embedded verbatim, because the signature covers its bytes. */
    async verifyWebhook(signature: WebhookSignature, eventJson: string) {
      const members = JSON.stringify({
        ...signature,
        webhook_id: settings.PAYPAL_WEBHOOK_ID,
      }).slice(1, -1);
      const result = await sendRequest(
        '/v1/notifications/verify-webhook-signature',
        VerificationSchema,
        { json: `{${members},"webhook_event":${eventJson}}` },
      );
      return result.verification_status === 'SUCCESS';
    },
  };
}

export type PayPalClient = ReturnType<typeof createPayPalClient>;
