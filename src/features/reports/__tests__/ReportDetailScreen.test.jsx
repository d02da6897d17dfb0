import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';
import { ReportResendScreen } from '../screens/ReportResendScreen';
import {
  COMPANY,
  createComponent,
  createReadyReport,
  createUnfinishedReport,
} from './fixtures';

async function renderReport(
  report,
  { routes, component = ReportDetailScreen, ...options } = {},
) {
  const result = await renderScreen(component, {
    params: { reportId: 'r1' },
    routes: { 'GET /reports/r1': report, ...routes },
    ...options,
  });
  await screen.findByText(COMPANY.name);
  return result;
}

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));
const getCachedReportKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => key.includes('getReport('));

describe('risk assessment', () => {
  test('shows the roles in litigation beside the score', async () => {
    await renderReport(createReadyReport());
    expect(
      screen.getByText('Litigation: defendant in 11, plaintiff in 3.'),
    ).toBeOnTheScreen();
  });

  test('groups the digits of a count in the thousands', async () => {
    const components = [createComponent('litigation', 1234, 1)];
    await renderReport(createReadyReport({ risk: { components } }));
    expect(screen.getByText('1,234 × 1')).toBeOnTheScreen();
  });

  test("explains a level above the score's band", async () => {
    await renderReport(createReadyReport({ risk: { level: 'high' } }));
    expect(screen.getByText(/Red flags raise the level/)).toBeOnTheScreen();
  });

  test('shows no zero count for an unchecked input', async () => {
    const components = [createComponent('enforcements', 0, 5, 'unchecked')];
    await renderReport(
      createReadyReport({
        risk: { score: 0, level: 'incomplete', components },
      }),
    );

    expect(screen.getByText('Not checked')).toBeOnTheScreen();
    expect(screen.queryByText('0 × 5')).toBeNull();
  });

  test.each([
    ['unchecked', 'No risk score, Incomplete data', /^—/],
    ['stale', 'Risk score 0 of 100, Incomplete data', /^0/],
  ])(
    'with only %s inputs, the gauge reads "%s"',
    async (coverageState, name, expectedText) => {
      const components = [createComponent('enforcements', 0, 5, coverageState)];
      await renderReport(
        createReadyReport({
          risk: { score: 0, level: 'incomplete', components },
        }),
      );

      expect(screen.getByRole('img', { name })).toHaveTextContent(expectedText);
    },
  );

  test('shows a stale dimension ahead of many unchecked ones', async () => {
    const report = createReadyReport();
    const [gap] = report.snapshot.coverageGaps;
    report.snapshot.coverageGaps = [
      ...Array.from({ length: 10 }, (_, index) => ({
        ...gap,
        key: `unchecked_${index}`,
      })),
      { ...gap, state: 'stale', label: { en: 'Tax arrears' } },
    ];
    await renderReport(report);

    expect(screen.getByText(/Tax arrears.*out of date/i)).toBeOnTheScreen();
  });

  test('links a red flag to its records', async () => {
    const redFlags = [
      {
        dimension: 'litigation',
        level: 'medium',
        recordCount: 1,
        text: { en: 'One case', zh: '一件' },
      },
    ];
    const { onNavigate } = await renderReport(
      createReadyReport({ risk: { level: 'medium', redFlags } }),
    );
    await pressButton(/One case/);

    expect(onNavigate).toHaveBeenCalledWith('ReportSection', {
      reportId: 'r1',
      group: 'risk',
      dimension: 'litigation',
    });
  });
});

describe('generation', () => {
  test('omits the notification message in the first 30 s', async () => {
    await renderReport(createUnfinishedReport());
    expect(screen.queryByText("Still working; we'll notify you")).toBeNull();
  });

  test('shows the notification message after 30 s', async () => {
    await renderReport(
      createUnfinishedReport({
        queuedAt: new Date(Date.now() - 31_000).toISOString(),
      }),
    );
    expect(
      await screen.findByText("Still working; we'll notify you"),
    ).toBeOnTheScreen();
  });

  test('shows the report after a successful retry', async () => {
    const { server } = await renderReport(
      createUnfinishedReport({ state: 'failed' }),
    );
    server.routes['POST /reports/r1/retry'] = () => {
      server.routes['GET /reports/r1'] = createReadyReport();
      return createUnfinishedReport();
    };
    await pressButton('Try again');

    expect(await screen.findByText('Score breakdown')).toBeOnTheScreen();
  });

  test('offers no retry when none is left', async () => {
    await renderReport(
      createUnfinishedReport({ state: 'failed', retriesLeft: 0 }),
    );

    expect(screen.getByText(/No retries left/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('e-mail', () => {
  test('resends a report that was not sent', async () => {
    const { server } = await renderReport(
      createReadyReport({ state: 'ready', mailState: 'failed' }),
    );
    server.routes['POST /reports/r1/resend'] = () =>
      (server.routes['GET /reports/r1'] = createReadyReport());
    await pressButton(/Not sent – Resend/);

    expect(await screen.findByText('E-mailed')).toBeOnTheScreen();
  });

  test('resends to a corrected address', async () => {
    const report = createReadyReport();
    const { server, onNavigate } = await renderReport(report, {
      component: ReportResendScreen,
      routes: { 'POST /reports/r1/resend': report },
    });
    await fireEventAsync.changeText(
      screen.getByLabelText('Send the PDF to'),
      ' new@example.com ',
    );
    await pressButton('Send');

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined),
    );
    expect(server.getRequests('POST /reports/r1/resend')[0].body).toEqual({
      emailTo: 'new@example.com',
    });
  });
});

describe('file', () => {
  test.each([
    ['Open file', 'open'],
    ['Share file', 'share'],
  ])('"%s" passes the PDF to files.%s', async (label, method) => {
    const { services } = await renderReport(createReadyReport(), {
      routes: { 'GET /reports/r1/file': new ArrayBuffer(4) },
    });
    await pressButton(label);

    await waitFor(() =>
      expect(services.files[method]).toHaveBeenCalledWith(
        expect.objectContaining({ id: 'r1', name: 'report.pdf' }),
      ),
    );
  });

  test('reports a failed download', async () => {
    await renderReport(createReadyReport(), {
      routes: {
        'GET /reports/r1/file': createErrorResponse(500, 'internal_error'),
      },
    });
    await pressButton('Open file');

    expect(await screen.findByText("Couldn't open the file")).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test.each([
    'Resend',
    'Delete report',
    'Open file',
    'Share file',
    /^Open Word version/,
  ])('"%s" is disabled', async name => {
    const { setOnline } = await renderReport(createReadyReport());
    await setOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
    expect(screen.getByText(/^Connect to resend, delete/)).toBeOnTheScreen();
  });

  test('a downloaded file can still be opened', async () => {
    const { services, setOnline } = await renderReport(createReadyReport());
    services.files.exists.mockResolvedValue(true);
    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Open file' })).toBeEnabled();
  });

  test('a retry is disabled with an explanation', async () => {
    const { setOnline } = await renderReport(
      createUnfinishedReport({ state: 'failed' }),
    );
    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
    expect(screen.getByText(/^Connect to retry/)).toBeOnTheScreen();
  });

  test('progress resumes on reconnection', async () => {
    const { server, setOnline } = await renderReport(createUnfinishedReport());
    await setOnline(false);
    server.routes['GET /reports/r1'] = createReadyReport();
    await setOnline(true);

    expect(await screen.findByText('Score breakdown')).toBeOnTheScreen();
  });
});

test('shows an opened report offline', async () => {
  await renderReport(createReadyReport());
  await waitFor(async () =>
    expect(await getCachedReportKeys()).toHaveLength(1),
  );
  await screen.unmountAsync();
  await renderReport(undefined, { isOnline: false });

  expect(screen.getByText(/Offline – data as of/)).toBeOnTheScreen();
});

test('deletion removes the downloaded file and the cached detail', async () => {
  const { services } = await renderReport(createReadyReport(), {
    routes: { 'DELETE /reports/r1': null },
  });
  await waitFor(async () =>
    expect(await getCachedReportKeys()).toHaveLength(1),
  );
  await pressButton('Delete report');
  await pressButton('Delete');

  await waitFor(() => expect(services.files.remove).toHaveBeenCalledWith('r1'));
  expect(await getCachedReportKeys()).toHaveLength(0);
});
