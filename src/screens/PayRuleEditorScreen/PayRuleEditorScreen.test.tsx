import {screen, waitFor} from '@testing-library/react-native';

import {buildPayRule} from '../../../test/payBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {PayRule} from '../../api/generated';

async function openEditor(rule?: PayRule): Promise<RenderedApp> {
  mockEndpoint('previewPayDates', () => ({
    payDates: ['2027-03-15', '2027-03-31', '2027-04-15'],
    overdueCount: 2,
  }));
  const app = await renderApp({
    space: addSpace(),
    route: {name: 'PayRuleEditor', params: {rule}},
  });
  await screen.findByText('Mar 31');
  return app;
}

test('the editor shows the next pay dates and how many are overdue', async () => {
  await openEditor();

  expect(screen.getByText('Apr 15')).toBeOnTheScreen();
  expect(
    screen.getByText('2 earlier pay days will also be due.'),
  ).toBeOnTheScreen();
});

test('an empty form names both missing fields', async () => {
  const {user} = await openEditor();

  await user.press(screen.getByRole('tab', {name: '% of sales'}));
  await user.press(screen.getByRole('button', {name: 'Save pay rule'}));

  expect(await screen.findByText('Choose who gets paid.')).toBeOnTheScreen();
  expect(
    screen.getByText('Enter a percentage from 0.01 to 100.'),
  ).toBeOnTheScreen();
});

test('fixed pay changed to a share is saved in basis points', async () => {
  const {user} = await openEditor(buildPayRule());
  mockEndpoint('updatePayRule', () => undefined);

  await user.press(screen.getByRole('tab', {name: '% of sales'}));
  await user.paste(screen.getByLabelText('Percent of sales'), '2.5');
  await user.press(screen.getByRole('button', {name: 'Save pay rule'}));

  await waitFor(() => expect(listRequests('updatePayRule')).toHaveLength(1));
  expect(listRequests('updatePayRule')[0].updatePayRuleRequest).toEqual({
    version: 1,
    terms: {
      payType: 'sales_share',
      value: 250,
      frequency: 'semimonthly',
      startDate: '2027-03-01',
    },
  });
});

test('a rule ends after a confirmation', async () => {
  const rule = buildPayRule();
  const {user} = await openEditor(rule);
  mockEndpoint('endPayRule', () => undefined);

  await user.press(screen.getByRole('button', {name: 'End this pay rule'}));
  await user.press(await screen.findByRole('button', {name: 'End rule'}));

  await waitFor(() =>
    expect(listRequests('endPayRule')).toMatchObject([{payRuleId: rule.id}]),
  );
});
