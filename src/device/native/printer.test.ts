import PrintService from 'react-native-print';
import {files} from './files';
import {makePdf} from './makePdf';
import {printer} from './printer';

jest.mock('react-native-print', () => ({
  print: jest.fn(async ({jobName}) => jobName),
}));
jest.mock('./files', () => ({files: {discard: jest.fn(async () => {})}}));
jest.mock('./makePdf', () => ({
  makePdf: jest.fn(async () => 'file:///cache/1.pdf'),
}));

const voucher = {name: 'pagare-1'};

beforeEach(() => jest.clearAllMocks());

it('prints one job, from the bare path of a PDF', async () => {
  await printer.print(voucher);

  expect(PrintService.print.mock.calls).toEqual([
    [{filePath: '/cache/1.pdf', jobName: 'pagare-1'}],
  ]);
});

it('says "sent" for a named job, which is all that Android ever answers', async () => {
  expect(await printer.print(voucher)).toBe('sent');
});

it('says "cancelled" when iOS answers nothing', async () => {
  PrintService.print.mockResolvedValueOnce(undefined);

  expect(await printer.print(voucher)).toBe('cancelled');
});

it.each([
  ['the PDF', makePdf],
  ['the print service', PrintService.print],
])('says "failed" when %s fails', async (_part, call) => {
  call.mockRejectedValueOnce(new Error('Failed'));

  expect(await printer.print(voucher)).toBe('failed');
});

it('deletes the PDF only once the dialog has closed', async () => {
  let closeDialog;
  PrintService.print.mockReturnValueOnce(
    new Promise(resolve => (closeDialog = resolve)),
  );

  const printing = printer.print(voucher);
  await new Promise(setImmediate);
  expect(files.discard).not.toHaveBeenCalled();

  closeDialog();
  await printing;
  expect(files.discard).toHaveBeenCalledWith('file:///cache/1.pdf');
});

it('still says "sent" when the PDF cannot be deleted', async () => {
  files.discard.mockRejectedValueOnce(new Error('Busy'));

  expect(await printer.print(voucher)).toBe('sent');
});
