import {wrapText} from './wrapText';

it('breaks between words', () => {
  expect(wrapText('Acta de nacimiento', 10)).toEqual(['Acta de', 'nacimiento']);
});

it('breaks a word that is longer than a line, and loses none of it', () => {
  expect(wrapText('autotransporte local', 8)).toEqual([
    'autotran',
    'sporte',
    'local',
  ]);
});
