import {addMinutes, type Clock} from '../../clock';
import {HOLDS_CLAIM} from '../../payments/storedPayment';
import {pesos} from '../pesos';
import {asCode, asIs, asText, type Report} from './writeReport';

const STUCK_AFTER_MINUTES = 60;

// All the money that came in, or may have, in one shape.
// $1 is the time zone, and a claim taken before $2 is stuck.
const MONEY = `
  SELECT CASE WHEN centre_id IS NULL THEN 'CITIZEN' ELSE 'COUNTER' END AS channel,
    coalesce(paid_at, claimed_at) AT TIME ZONE $1 AS local_time,
    reference, amount_cents, assessed_cents, NULL AS bank, folio, plate,
    status = 'APPROVED' AS is_applied,
    CASE WHEN ${HOLDS_CLAIM} THEN 'STUCK_CAPTURE' WHEN is_duplicate THEN 'DUPLICATE' END AS exception,
    processor_order_id, card_brand || ' ' || card_last4 AS card, authorization_code,
    centre_id, staff_name, voucher_status
  FROM payments WHERE status = 'APPROVED' OR (${HOLDS_CLAIM} AND claimed_at < $2)
  UNION ALL
  SELECT 'BANK', paid_on + time '12:00',
    reference, amount_cents, assessed_cents, bank, folio, NULL,
    exception IS NULL,
    exception,
    NULL, NULL, NULL,
    NULL, NULL, NULL
  FROM bank_payments`;

function moneyValues(clock: Clock): unknown[] {
  return [clock.timeZone, addMinutes(clock.now(), -STUCK_AFTER_MINUTES)];
}

const EXCEPTION = `
  coalesce(exception, CASE WHEN money.amount_cents > assessed_cents THEN 'OVERPAID' END)`;

function selectMoney(condition: string): string {
  return `
    SELECT ${EXCEPTION} AS excepcion,
      ${pesos('money.amount_cents - coalesce(assessed_cents, 0)')} AS por_aclarar,
      reference AS referencia, ${pesos('money.amount_cents')} AS importe,
      to_char(local_time, 'YYYY-MM-DD') AS fecha, money.bank AS banco, money.folio, channel AS canal,
      ${pesos('assessed_cents')} AS determinado, concept AS concepto, agency AS dependencia,
      coalesce(money.plate, (SELECT plate FROM vehicles WHERE id = vehicle_id)) AS placa,
      array_to_string(years, ' ') AS ejercicios,
      processor_order_id AS orden, card AS tarjeta, authorization_code AS autorizacion,
      centre_id AS centro, staff_name AS cajero, voucher_status AS voucher
    FROM (${MONEY}) AS money LEFT JOIN payment_references USING (reference)
    WHERE ${condition}
    ORDER BY local_time, reference, money.folio`;
}

const paymentColumns: Report['columns'] = {
  referencia: asCode,
  importe: asIs,
  fecha: asIs,
  banco: asText,
  folio: asCode,
  canal: asIs,
  determinado: asIs,
  concepto: asText,
  dependencia: asText,
  placa: asCode,
  ejercicios: asCode,
  orden: asCode,
  tarjeta: asText,
  autorizacion: asCode,
  centro: asText,
  cajero: asText,
  voucher: asIs,
};

/** Approved card payments and applied bank payments, from the first day through the last. */
export function paymentsReport(clock: Clock, from: string, to: string): Report {
  return {
    columns: paymentColumns,
    query: selectMoney('is_applied AND local_time::date BETWEEN $3 AND $4'),
    values: [...moneyValues(clock), from, to],
  };
}

/** All the money that needs a person. */
export function exceptionsReport(clock: Clock): Report {
  return {
    columns: {excepcion: asIs, por_aclarar: asIs, ...paymentColumns},
    query: selectMoney(`${EXCEPTION} IS NOT NULL`),
    values: moneyValues(clock),
  };
}
