import {
  createDraft,
  createUpdate,
  declareUnit,
  findBlocker,
  listUnconfirmedCodes,
  updateRow,
} from '../utils/draft';
import { createLineItem, createStatement } from './fixtures';

const listValues = draft =>
  createUpdate(draft).lineItems.map(({ value }) => value);

function declareTenThousand(lineItems) {
  const statement = createStatement({ lineItems });
  return {
    statement,
    draft: declareUnit(createDraft(statement), statement, 1e4),
  };
}

test('declaring a unit keeps the digits and scales the amounts', () => {
  const { draft } = declareTenThousand([createLineItem('inventory', '20')]);
  expect(draft.rows.inventory.value).toBe('20');
  expect(listValues(draft)).toEqual(['200000']);
});

test('declaring a missing unit keeps the amounts of a file that states one', () => {
  const { draft } = declareTenThousand([
    createLineItem('inventory', '20', ['assumed_unit']),
    createLineItem('revenue', '500000'),
  ]);
  expect(listValues(draft)).toEqual(['200000', '500000']);
});

test('declaring a unit confirms only the items without another reason', () => {
  const { draft, statement } = declareTenThousand([
    createLineItem('inventory', '20', ['assumed_unit']),
    createLineItem('revenue', '50', ['assumed_unit', 'unconfirmed_ocr']),
  ]);
  expect(listUnconfirmedCodes(draft, statement)).toEqual(['revenue']);
});

test('blank rows are omitted and zero is kept', () => {
  const draft = createDraft(createStatement({ lineItems: [] }));
  expect(listValues(updateRow(draft, 'revenue', { value: '0' }))).toEqual([
    '0',
  ]);
});

test.each([
  ['period', { period: null }],
  ['empty', { lineItems: [] }],
])('the blocker "%s" prevents the analysis', (key, fields) => {
  const statement = createStatement(fields);
  expect(findBlocker(createDraft(statement), statement)).toEqual({ key });
});
