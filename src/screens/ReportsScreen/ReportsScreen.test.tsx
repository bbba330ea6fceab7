import {screen} from '@testing-library/react-native';

import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {
  buildMonthProfit,
  buildMonthReport,
  buildSpendingLimit,
} from '../../../test/server/handlers/reports';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {MonthReport, Role} from '../../api/generated';
import {DownloadError} from '../../services/FileSharer';

async function openReports(
  report: Partial<MonthReport> = {},
  role: Role = 'manage',
): Promise<RenderedApp> {
  mockEndpoint('getMonthReport', ({month}) =>
    buildMonthReport({...report, month}),
  );
  const space = addSpace({role, name: 'Eatery'});
  const app = await renderApp({
    space,
    route: {name: 'Tabs', params: {screen: 'Reports'}},
  });
  await screen.findByTestId('report-profit');
  return app;
}

test('profit is compared with the month before', async () => {
  await openReports({
    salesCentavos: 50_000,
    profitCentavos: 50_000,
    previousMonths: [
      buildMonthProfit({
        month: '2027-02',
        salesCentavos: 70_050,
        profitCentavos: 70_050,
      }),
    ],
  });

  expect(screen.getByText('₱200.50 less than February 2027')).toBeOnTheScreen();
});

test('a negative profit is labelled a loss', async () => {
  await openReports({totalExpensesCentavos: 500, profitCentavos: -500});

  expect(screen.getByText('Loss')).toBeOnTheScreen();
});

test('pay settled against loans is followed by the profit after it', async () => {
  await openReports({
    paySettledCentavos: 150_000,
    profitAfterPaySettledCentavos: 892_547,
  });

  expect(screen.getByTestId('profit-parts')).toHaveTextContent(
    /Profit after pay settled₱8,925.47/,
  );
});

test('a category opens its entries of the selected month', async () => {
  const {user} = await openReports({
    totalExpensesCentavos: 500,
    spending: [
      {
        isPayroll: false,
        categoryId: 'stock',
        categoryName: 'Stock',
        amountCentavos: 500,
      },
    ],
  });
  mockEndpoint('listEntries', () => new Promise<never>(() => {}));
  await user.press(screen.getByRole('button', {name: 'Previous month'}));

  await user.press(await screen.findByRole('button', {name: /Stock/}));

  expect(listRequests('listEntries')[0]).toMatchObject({
    categoryId: 'stock',
    types: 'expense',
    from: '2027-02-01',
    to: '2027-02-28',
  });
});

test.each([
  [79_999, '₱200.01 left'],
  [80_000, 'Near the limit: ₱200.00 left'],
  [100_000, 'Near the limit: ₱0.00 left'],
  [100_001, '₱0.01 over the limit'],
])(
  'spending %i centavos of a ₱1,000 limit reads "%s"',
  async (spentCentavos, expectedText) => {
    await openReports({limits: [buildSpendingLimit({spentCentavos})]});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a Viewer cannot change limits', async () => {
  await openReports({limits: [buildSpendingLimit()]}, 'view');

  expect(screen.queryByRole('button', {name: 'Change'})).not.toBeOnTheScreen();
});

test('a Viewer shares a spreadsheet named after the space and the month', async () => {
  const {user, services} = await openReports({}, 'view');

  await user.press(screen.getByRole('button', {name: 'Share spreadsheet'}));

  expect(services.fileSharer.sharedDownloads).toMatchObject([
    {
      fileName: 'Eatery 2027-03.xlsx',
      url: expect.stringContaining('/reports/xlsx?month=2027-03&language=en'),
    },
  ]);
});

test('sharing offline says that it needs a connection', async () => {
  const {user, setOnline} = await openReports();
  await setOnline(false);

  await user.press(screen.getByRole('button', {name: 'Share PDF'}));

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

test('a failed download shows a message', async () => {
  const {user, services} = await openReports();
  services.fileSharer.downloadError = new DownloadError(503);

  await user.press(screen.getByRole('button', {name: 'Share PDF'}));

  expect(
    await screen.findByText('The file couldn’t be prepared. Please try again.'),
  ).toBeOnTheScreen();
});

test('a download refused with 401 returns to Sign-in', async () => {
  const {user, services} = await openReports();
  services.fileSharer.downloadError = new DownloadError(401);

  await user.press(screen.getByRole('button', {name: 'Share PDF'}));

  expect(await screen.findByText('Sign in with your email')).toBeOnTheScreen();
});
