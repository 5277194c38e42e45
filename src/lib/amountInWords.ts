const UNDER_THIRTY = (
  'CERO UN DOS TRES CUATRO CINCO SEIS SIETE OCHO NUEVE DIEZ ONCE DOCE TRECE CATORCE QUINCE ' +
  'DIECISÉIS DIECISIETE DIECIOCHO DIECINUEVE VEINTE VEINTIÚN VEINTIDÓS VEINTITRÉS ' +
  'VEINTICUATRO VEINTICINCO VEINTISÉIS VEINTISIETE VEINTIOCHO VEINTINUEVE'
).split(' ');
const TENS_FROM_THIRTY =
  'TREINTA CUARENTA CINCUENTA SESENTA SETENTA OCHENTA NOVENTA'.split(' ');
const HUNDREDS =
  'CIENTO DOSCIENTOS TRESCIENTOS CUATROCIENTOS QUINIENTOS SEISCIENTOS SETECIENTOS OCHOCIENTOS NOVECIENTOS'.split(
    ' ',
  );
const MILLION = 1_000_000;

function followedBy(rest: number, joiner = ' '): string {
  return rest === 0 ? '' : joiner + inWords(rest);
}

function inWords(number: number): string {
  if (number < 30) {
    return `${UNDER_THIRTY[number]}`;
  }
  if (number < 100) {
    return (
      TENS_FROM_THIRTY[Math.floor(number / 10) - 3] +
      followedBy(number % 10, ' Y ')
    );
  }
  if (number === 100) {
    return 'CIEN';
  }
  if (number < 1000) {
    return HUNDREDS[Math.floor(number / 100) - 1] + followedBy(number % 100);
  }
  if (number < MILLION) {
    const thousands = Math.floor(number / 1000);
    return (
      (thousands === 1 ? 'MIL' : `${inWords(thousands)} MIL`) +
      followedBy(number % 1000)
    );
  }
  const millions = Math.floor(number / MILLION);
  return (
    (millions === 1 ? 'UN MILLÓN' : `${inWords(millions)} MILLONES`) +
    followedBy(number % MILLION)
  );
}

/** VEINTIÚN PESOS 50/100 M.N. */
export function amountInWords(cents: number): string {
  const pesos = Math.floor(cents / 100);
  const isWholeMillions = pesos > 0 && pesos % MILLION === 0;
  const currency = pesos === 1 ? 'PESO' : 'PESOS';
  const fraction = String(cents % 100).padStart(2, '0');
  return `${inWords(pesos)} ${isWholeMillions ? 'DE ' : ''}${currency} ${fraction}/100 M.N.`;
}
