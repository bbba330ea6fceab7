import {buildInboxItem} from '../../test/notificationBuilders';
import {describeItem} from './content';

test.each([
  [false, 'Ben recorded a contribution'],
  [true, 'Ben recorded a payout'],
])(
  'a club payment with isPayout %s names its person under “%s”',
  (isPayout, title) => {
    const item = buildInboxItem();
    Object.assign(item.subject, {clubPayment: {isPayout, personName: 'Cora'}});

    expect(describeItem(item)).toMatchObject({
      title,
      details: ['Cora', 'Food Stall'],
    });
  },
);
