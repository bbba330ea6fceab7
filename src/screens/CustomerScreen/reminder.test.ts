import {TODAY} from '../../../test/builders';
import {buildBill} from '../../../test/server/handlers/bills';
import {buildReminder} from './reminder';

test('a reminder lists what is left of each debt, and the rest of the total on one line', () => {
  const entry = buildBill({
    note: 'Adobo',
    date: '2027-03-05',
    amountCentavos: 8_000,
    paidCentavos: 5_500,
  });
  const balance = {
    name: 'Aling Nena',
    unpaidCentavos: 14_500,
    debts: [{entry, frequency: null}],
  };

  expect(buildReminder(balance, 'Tess’s Eatery', TODAY).split('\n')).toEqual([
    'Hi Aling Nena! This is a friendly reminder from Tess’s Eatery that your balance is ₱145.00.',
    '',
    '• Mar 5, Adobo: ₱25.00',
    '• Other items: ₱120.00',
    '',
    'Please pay when you can. If you already have, kindly ignore this. Thank you!',
  ]);
});
