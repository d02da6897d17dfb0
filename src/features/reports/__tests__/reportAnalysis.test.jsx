import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { createOwnership } from '../../../testing/companyFixtures';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';
import { ReportEvidenceScreen } from '../screens/ReportEvidenceScreen';
import {
  CITATION,
  COMPANY,
  createFinding,
  createLabel,
  createReadyReport,
} from './fixtures';

async function renderAnalysis(snapshotFields, evidence) {
  const report = createReadyReport();
  Object.assign(report.snapshot, snapshotFields);
  const result = await renderScreen(
    evidence ? ReportEvidenceScreen : ReportDetailScreen,
    {
      params: { reportId: 'r1', evidence },
      routes: {
        'GET /reports/r1': report,
        'GET /reports/r1/file?format=docx': new ArrayBuffer(4),
      },
    },
  );
  await screen.findByText(COMPANY.name);
  return result;
}

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));
const expectCitedRecord = onNavigate =>
  expect(onNavigate).toHaveBeenCalledWith(
    'RecordDetail',
    expect.objectContaining({
      record: expect.objectContaining({ itemId: CITATION.itemId }),
    }),
  );

test('a finding states its severity in words and opens its evidence', async () => {
  const finding = createFinding();
  const { onNavigate } = await renderAnalysis({ findings: [finding] });
  await pressButton(/Defendant in 11 cases, Medium/);

  expect(onNavigate).toHaveBeenCalledWith('ReportEvidence', {
    reportId: 'r1',
    evidence: finding,
  });
});

test('a long list of findings expands', async () => {
  const findings = [...'abcdefg'].map(key =>
    createFinding({ key, title: createLabel(`Finding ${key}`) }),
  );
  await renderAnalysis({ findings });
  expect(screen.queryByText('Finding g')).toBeNull();
  await pressButton('Show all 7');

  expect(screen.getByText('Finding g')).toBeOnTheScreen();
});

test('evidence opens a record of a group that the report omits', async () => {
  const { onNavigate } = await renderAnalysis(
    { sections: [] },
    createFinding(),
  );
  await pressButton(/买卖合同纠纷/);

  expectCitedRecord(onNavigate);
  expect(screen.queryByText(/in this report/)).toBeNull();
});

test('evidence states how many records it leaves out', async () => {
  await renderAnalysis({}, createFinding());
  expect(screen.getByText(/1 of 11 supporting records/)).toBeOnTheScreen();
});

test('lists the questions to ask', async () => {
  const text = createLabel('Why is the supplier unpaid?');
  await renderAnalysis({ questions: [{ findingKey: 'litigation', text }] });
  expect(screen.getByText(text.en)).toBeOnTheScreen();
});

test("names the snapshot's controller", async () => {
  const party = { id: 'p1', kind: 'person', name: '示例股东' };
  const ownership = createOwnership({
    controller: { state: 'determined', party },
  });
  await renderAnalysis({ ownership });
  expect(screen.getByTestId('controller')).toHaveTextContent(party.name, {
    exact: false,
  });
});

test('a first report has no comparison', async () => {
  await renderAnalysis({});
  expect(screen.queryByText('Since your last report')).toBeNull();
});

test('a changed fact shows its values before and after', async () => {
  const [label, before, after] = ['Status', 'Active', 'Revoked'].map(
    createLabel,
  );
  await renderAnalysis({
    comparison: {
      previousGeneratedAt: '2026-01-01T02:00:00Z',
      summary: createLabel('The score is unchanged.'),
      facts: [{ label, before, after }],
      dimensions: [],
    },
  });
  expect(screen.getByText('Active → Revoked')).toBeOnTheScreen();
});

test('a timeline event opens its record', async () => {
  const event = {
    date: '2025-06-01',
    severity: 'medium',
    label: createLabel('Lawsuit'),
    title: 'Case 1',
    amount: null,
    citation: CITATION,
  };
  const { onNavigate } = await renderAnalysis({
    timeline: { events: [event], totalCount: 11 },
  });
  await pressButton(/Lawsuit/);

  expectCitedRecord(onNavigate);
});

test.each([
  [/Open Word version/, 'open'],
  ['Share Word version', 'share'],
])('%s passes the Word file to files.%s', async (label, method) => {
  const { services } = await renderAnalysis({});
  await pressButton(label);

  await waitFor(() =>
    expect(services.files[method]).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'r1',
        name: 'report.docx',
        url: '/reports/r1/file?format=docx',
      }),
    ),
  );
});

test('the summary follows the findings', async () => {
  await renderAnalysis({ findings: [createFinding()] });
  const [finding, summary] = screen.getAllByText(
    /^Defendant in 11 cases$|^The registration is active/,
  );
  expect(finding).toHaveTextContent(/Defendant/);
  expect(summary).toHaveTextContent(/registration/);
});
