import type {Paper} from '../device/Device';
import type {DayTotals, Total} from '../lib/dayTotals';
import {formatAmount, formatTotal} from '../lib/money';
import {chargeName} from '../lib/payments';
import {
  centred,
  letterhead,
  paperTime,
  row,
  rule,
  together,
  type Block,
} from './blocks';
import {composePaper, type Issuer} from './paper';

function totalBlock(heading: string, total: Total): Block {
  return together(
    rule,
    centred(heading, 'strong'),
    row('Pagos con tarjeta', String(total.count)),
    row('Importe', formatTotal(total.amountCents)),
  );
}

export function daySummaryPaper(
  {clerk, centre, missingVouchers}: DayTotals,
  fetchedAt: string,
  issuer: Issuer,
): Paper {
  return composePaper('corte-de-caja', [
    letterhead(issuer.centreName, 'CORTE DE CAJA'),
    centred(`Cifras al ${paperTime(fetchedAt)}`),
    totalBlock(issuer.clerkName, clerk),
    totalBlock('Todo el centro', centre),
    rule,
    centred(`Pagarés pendientes: ${missingVouchers.length}`, 'strong'),
    ...missingVouchers.map(payment =>
      row(
        `${payment.folio} ${chargeName(payment)}`,
        formatAmount(payment.amountCents),
      ),
    ),
  ]);
}
