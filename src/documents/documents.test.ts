import {
  approvedPayment,
  issuer,
  payableDebt,
} from '../../dev/testing/app/fixtures';
import {ticketPaper} from './ticket';
import {voucherPaper} from './voucher';

function wordsOn({html}: {html: string}) {
  return html
    .slice(html.indexOf('<section'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

it('words the ticket in Spanish', () => {
  expect(wordsOn(ticketPaper(payableDebt, issuer))).toBe(
    [
      'SECRETARÍA DE FINANZAS Centro Regional Norte FICHA DE PAGO',
      'Placa ABC1234 Vehículo NISSAN VERSA 2019',
      '2027 Tenencia $3,839.50 2027 Subsidio de tenencia −$1,480.00',
      '$2,359.50 MXN DOS MIL TRESCIENTOS CINCUENTA Y NUEVE PESOS 50/100 M.N.',
      'Pague a más tardar el 31 ene 2027 9048 2715 6309 4417 2858',
      'Banco del Centro Convenio 104233 Banco del Valle Convenio 88107',
      'Esta ficha no es comprobante de pago. 7 ene 2027 10:40 · Ventanilla 2',
    ].join(' '),
  );
});

it('identifies the charge on the voucher', () => {
  expect(wordsOn(voucherPaper(approvedPayment, issuer, 'original'))).toContain(
    'Folio 2027-0000412 Fecha 7 ene 2027 10:42 Concepto Tenencia y refrendo Placa ABC1234 ' +
      'Referencia 9048 2715 6309 4417 2858 Tarjeta Visa •••• 4242 Autorización 831042 $2,359.50 MXN',
  );
});

it('names the clerk who took the payment on a voucher that another reprints', () => {
  expect(wordsOn(voucherPaper(approvedPayment, issuer, 'reprint'))).toContain(
    'Atendió: Ventanilla 1',
  );
});

it("keeps markup in the state's data as text", () => {
  const {html} = ticketPaper(
    {...payableDebt, description: '<img src="x"> & Co'},
    issuer,
  );

  expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38; Co');
});
