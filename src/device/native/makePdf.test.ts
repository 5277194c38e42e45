import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {makePdf} from './makePdf';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({filePath: '/cache/1.pdf'})),
}));

const ticket = {
  name: 'ficha',
  html: '<p>Ficha</p>',
  widthPoints: 227,
  heightPoints: 500,
};

beforeEach(() => jest.clearAllMocks());

it("gives Android the paper's own size", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await makePdf(ticket);

  expect(generatePDF.mock.lastCall[0]).toMatchObject({width: 227, height: 500});
});

it('gives iOS a white page whose top margin takes no room from the text', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await makePdf(ticket);

  expect(generatePDF).toHaveBeenCalledWith({
    html: ticket.html,
    width: 227,
    height: 511,
    paddingTop: 11,
    paddingRight: 0,
    paddingBottom: 0,
    paddingLeft: 0,
    bgColor: '#FFFFFF',
  });
});

it('starts a second PDF only when the first is done', async () => {
  let finishFirst;
  generatePDF.mockReturnValueOnce(
    new Promise(resolve => (finishFirst = resolve)),
  );

  const both = Promise.all([makePdf(ticket), makePdf(ticket)]);
  await new Promise(setImmediate);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  finishFirst({filePath: '/cache/0.pdf'});
  expect(await both).toEqual(['file:///cache/0.pdf', 'file:///cache/1.pdf']);
});

it('makes the next PDF after one that failed', async () => {
  generatePDF.mockRejectedValueOnce(new Error('Timed out'));
  await expect(makePdf(ticket)).rejects.toThrow('Timed out');

  expect(await makePdf(ticket)).toBe('file:///cache/1.pdf');
});
