import type {Paper} from '../device/Device';
import {formatDay} from '../lib/dates';
import {formatAmount} from '../lib/money';
import type {PayableDebt} from '../types/payments';
import {
  amount,
  barcode,
  blank,
  centred,
  letterhead,
  paperTime,
  row,
  rule,
  together,
} from './blocks';
import {composePaper, type Issuer} from './paper';

export function ticketPaper(debt: PayableDebt, issuer: Issuer): Paper {
  return composePaper(`ficha-${debt.plate}`, [
    letterhead(issuer.centreName, 'FICHA DE PAGO'),
    row('Placa', debt.plate),
    row('Vehículo', debt.description),
    rule,
    ...debt.lines.map(line =>
      row(`${line.year} ${line.concept}`, formatAmount(line.amountCents)),
    ),
    // All that a teller needs stays on one page.
    together(
      rule,
      amount(debt.totalCents),
      blank(2),
      centred(
        `Pague a más tardar el ${formatDay(debt.expiresAt, 'es')}`,
        'strong',
      ),
      barcode(debt.reference),
      rule,
      ...debt.banks.map(({bank, agreement}) =>
        row(bank, `Convenio ${agreement}`),
      ),
      rule,
      centred('Esta ficha no es comprobante de pago.'),
      centred(`${paperTime(issuer.printedAt)} · ${issuer.clerkName}`),
    ),
  ]);
}
