import {backendForEachTest} from '../../../../dev/testing/backendForEachTest';
import {operatorOf} from '../../../../dev/testing/operator';
import {debtsImport} from '../debts/debtsImport';

const backend = backendForEachTest();
const operator = operatorOf(backend);

const table = [
  ['placa', 'serie', 'descripcion', 'ejercicio', 'concepto', 'importe'],
  ['XYZ9876', 'AAAAA11111', 'KIA RÍO', '2027', 'Tenencia', '2177.50'],
  ['XYZ9876', 'AAAAA11111', 'KIA RÍO', '2027', 'Subsidio', '-1480.00'],
];
const save = (rows: string[][], separator = ',') =>
  rows.map(row => `${row.join(separator)}\n`).join('');
const everyCell = (change: (cell: string) => string) =>
  table.map(row => row.map(change));
const clean = save(table);

async function debt() {
  return (
    await backend.citizen.lookUp({plate: 'XYZ9876', serialLast5: '11111'})
  ).body;
}

it.each([
  ['nothing odd', clean],
  ['a byte-order mark', `\uFEFF${clean}`],
  ['CRLF', clean.replaceAll('\n', '\r\n')],
  ['CR alone', clean.replaceAll('\n', '\r')],
  ['no last line break', clean.trim()],
  ['semicolons', save(table, ';')],
  ['tabs', save(table, '\t')],
  [
    'title rows',
    `"Padrón; corte al 7 de enero, 2027\n,,\nPlaca e importe\n${clean}`,
  ],
  ['blank rows', clean.replaceAll('\n', '\n\n,,,,,\n" "\n')],
  ['extra columns', save(table.map(row => ['zona', ...row, '"dos\nlíneas"']))],
  ['empty columns at the end', clean.replaceAll('\n', ',,\n')],
  ['reordered columns', save(table.map(row => row.toReversed()))],
  [
    'headers in capitals and with accents',
    clean.replace('placa', 'Placa').replace('descripcion', 'DESCRIPCIÓN'),
  ],
  ['padded cells', save(everyCell(cell => ` ${cell}\u00A0 `))],
  ['quoted and padded cells', save(everyCell(cell => ` " ${cell}" `))],
  ['accents as separate marks', clean.normalize('NFD')],
  ['a plate as people type it', clean.replace('XYZ9876', 'xyz-98-76')],
  [
    'amounts as money',
    clean.replace('2177.50', '"$2,177.50"').replace('-1480.00', '"-1,480.00"'),
  ],
  ['decimal commas', save(table, ';').replaceAll('.', ',')],
])('reads a file with %s', async (_name, contents) => {
  await backend.importFile(debtsImport, contents);

  expect(await debt()).toMatchObject({
    description: 'KIA RÍO',
    lines: [
      {year: 2027, concept: 'Tenencia', amountCents: 217750},
      {year: 2027, concept: 'Subsidio', amountCents: -148000},
    ],
  });
});

it('reads windows-1252 when told to', async () => {
  const bytes = Buffer.from(clean.replaceAll('KIA', '\x93KIA\x94'), 'latin1');

  await backend.importFile(debtsImport, bytes, {encoding: 'windows-1252'});

  expect((await debt()).description).toBe('“KIA” RÍO');
});

it.each([
  ['RIN 15" ALUMINIO', 'RIN 15" ALUMINIO'],
  ['"<b>Peña & ""Hijos"", S.A.</b>"', '<b>Peña & "Hijos", S.A.</b>'],
  ['C:\\nuevo\\N\\', 'C:\\nuevo\\N\\'],
  ['"dos\r\nlíneas\ty más"', 'dos líneas y más'],
])('keeps the text of %j', async (cell, text) => {
  await operator.importDebts([`XYZ9876,AAAAA11111,${cell},2027,${cell},1`]);

  expect(await debt()).toMatchObject({
    description: text,
    lines: [{concept: text}],
  });
});
