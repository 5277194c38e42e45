import type {Payment} from '@al-corriente/contract';
import type {Settings} from '../settings';

export interface StoredPayment extends Omit<Payment, 'returnUrlPrefix'> {
  holdsClaim: boolean;
}

export const HOLDS_CLAIM = "(status = 'CREATED' AND claimed_at IS NOT NULL)";

export const PAYMENT_COLUMNS = `
  id, reference, concept, plate, amount_cents AS "amountCents", status, reason,
  processor_order_id AS "processorOrderId", checkout_url AS "checkoutUrl", folio,
  card_brand AS "cardBrand", card_last4 AS "cardLast4", authorization_code AS "authorizationCode",
  created_at AS "createdAt", paid_at AS "paidAt",
  CASE WHEN centre_id IS NULL THEN 'CITIZEN' ELSE 'COUNTER' END AS channel,
  centre_id AS "centreId", staff_id AS "staffId", staff_name AS "staffName",
  voucher_status AS "voucherStatus", ${HOLDS_CLAIM} AS "holdsClaim"`;

export function returnUrlPrefix(settings: Settings): string {
  return `${settings.PUBLIC_URL}/checkout/`;
}

export function toPayment(
  {holdsClaim: _holdsClaim, ...payment}: StoredPayment,
  settings: Settings,
): Payment {
  return {...payment, returnUrlPrefix: returnUrlPrefix(settings)};
}
