import {dayTotals} from './dayTotals';

const paidToday = {
  amountCents: 100,
  staffId: 'me',
  paidAt: '2027-01-07T16:00:00.000Z',
  voucherStatus: 'FILED',
};

it('leaves open payments out of the totals', () => {
  const totals = dayTotals(
    [paidToday, {...paidToday, paidAt: null}],
    'me',
    '2027-01-07',
  );

  expect(totals.centre).toEqual({count: 1, amountCents: 100});
});

it("lists yesterday's missing voucher without adding its money to today", () => {
  const yesterday = {
    ...paidToday,
    paidAt: '2027-01-07T05:59:00.000Z',
    voucherStatus: 'PENDING',
  };

  const totals = dayTotals([yesterday], 'me', '2027-01-07');

  expect(totals).toMatchObject({
    centre: {count: 0, amountCents: 0},
    missingVouchers: [yesterday],
  });
});
