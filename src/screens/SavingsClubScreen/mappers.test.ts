import {TODAY} from '../../../test/builders';
import {buildCycle} from '../../../test/clubBuilders';
import {getCollectedCentavos} from '../../utils/clubRounds';
import {buildParticipantItems} from './mappers';

test.each([
  [0, 0, TODAY, 'Not yet', 'negative'],
  [0, 0, '2027-03-14', 'Not yet', 'neutral'],
  [30_000, 0, TODAY, '₱200.00 short', 'warning'],
  [30_000, 1, TODAY, '₱700.00 short', 'negative'],
  [50_000, 0, TODAY, 'Paid', 'positive'],
  [50_001, 0, TODAY, 'Paid ahead', 'positive'],
])(
  '%i centavos paid after %i payouts on %s shows %s',
  (paid, paidOutCount, today, label, tone) => {
    const cycle = buildCycle({paidCentavos: [0, paid, 0], paidOutCount});

    const [, ben] = buildParticipantItems(cycle, [], today);

    expect(ben.badge).toEqual({label, tone});
  },
);

test('a shortfall of ₱100,000 is shown outside its badge', () => {
  const cycle = buildCycle({paidCentavos: [0, 5_000_000, 0]});
  cycle.participants[1].roundDueCentavos = 15_000_000;

  const [, ben] = buildParticipantItems(cycle, [], TODAY);

  expect(ben).toMatchObject({
    badge: {label: 'Short', tone: 'warning'},
    shortCentavos: 10_000_000,
  });
});

test('a row names the person’s next round, or the last one received', () => {
  const items = buildParticipantItems(buildCycle({paidOutCount: 2}), [], TODAY);

  expect(items.map(({subtitle}) => subtitle)).toEqual([
    'Received round 2 · 2 slots',
    'Receives now',
    'Round 4',
  ]);
});

test('an advance counts in the later rounds, not in the current one', () => {
  const cycle = buildCycle({paidCentavos: [250_000, 30_000, 0]});

  const collected = [1, 2, 3, 4].map(number =>
    getCollectedCentavos(cycle, number),
  );

  expect(collected).toEqual([130_000, 100_000, 50_000, 0]);
});
