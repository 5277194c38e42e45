import type {Paper} from '../device/Device';
import {cardBrandNames} from '../lib/payments';
import {groupReference} from '../lib/references';
import type {ApprovedPayment, Printing} from '../types/payments';
import {
  amount,
  centred,
  letterhead,
  paperTime,
  row,
  rule,
  signatureLine,
  type Block,
} from './blocks';
import {composePaper, type Issuer} from './paper';

const promiseToPay = [
  centred(
    'Reconozco este cargo y me obligo a pagar su importe al banco emisor de la tarjeta.',
    'small',
  ),
  signatureLine,
  centred('Nombre y firma del titular'),
  rule,
];

/** Both copies in one job: the centre's, to be signed, and the taxpayer's. */
export function voucherPaper(
  payment: ApprovedPayment,
  issuer: Issuer,
  printing: Printing,
): Paper {
  const brand = payment.cardBrand ? cardBrandNames[payment.cardBrand] : '';

  function copy(owner: string, closing: Block[]): Block[] {
    return [
      letterhead(issuer.centreName, 'PAGO CON TARJETA'),
      centred(
        printing === 'reprint' ? `${owner} · REIMPRESIÓN` : owner,
        'strong',
      ),
      row('Folio', payment.folio),
      row('Fecha', paperTime(payment.paidAt)),
      row('Concepto', payment.concept),
      row('Placa', payment.plate ?? '—'),
      row('Referencia', groupReference(payment.reference)),
      row('Tarjeta', `${brand} •••• ${payment.cardLast4 ?? ''}`),
      row('Autorización', payment.authorizationCode ?? '—'),
      rule,
      amount(payment.amountCents),
      rule,
      ...closing,
      centred(`Atendió: ${payment.staffName ?? issuer.clerkName}`),
    ];
  }

  return composePaper(
    `pagare-${payment.folio}`,
    copy('COPIA DEL CENTRO', promiseToPay),
    copy('COPIA DEL CONTRIBUYENTE', []),
  );
}
