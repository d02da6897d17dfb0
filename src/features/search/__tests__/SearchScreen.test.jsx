import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { lightTheme } from '../../../theme';
import { createErrorResponse, renderScreen } from '../../../testing';
import { SearchScreen } from '../screens/SearchScreen';
import { createCompany, createPage, CREDIT_CODE, ROUTE } from './fixtures';

const echoQuery = ({ params }) => createPage([createCompany(params.query)]);

function renderSearch(handler = echoQuery, options) {
  return renderScreen(SearchScreen, {
    routes: { [ROUTE]: handler },
    ...options,
  });
}

const enterText = text =>
  fireEvent.changeText(screen.getByRole('searchbox'), text);

async function submitQuery(text) {
  enterText(text);
  await act(async () =>
    fireEvent(screen.getByRole('searchbox'), 'submitEditing'),
  );
}

async function scrollToEnd() {
  const list = await screen.findByTestId('search-results');
  await act(async () => fireEvent(list, 'endReached'));
}

test('typing requests only the final query', async () => {
  const { server } = await renderSearch();
  enterText('澜屿');
  enterText('澜屿精密');
  await screen.findByText('杭州澜屿精密有限公司');
  expect(server.getRequests(ROUTE).map(({ params }) => params.query)).toEqual([
    '澜屿精密',
  ]);
});

test.each(['澜', ' 澜 ', '𠮷'])(
  'the single character %p sends no request',
  async text => {
    const { server } = await renderSearch();
    await submitQuery(text);
    expect(server.getRequests(ROUTE)).toEqual([]);
  },
);

test('a query over 100 characters names the limit', async () => {
  await renderSearch();
  await submitQuery('澜'.repeat(101));
  expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
});

test.each([
  ['en', /Active.*沈知远.*¥86\.0M.*2014-03-18.*Litigation 14/],
  ['zh', /存续.*沈知远.*8,600万元.*2014-03-18.*诉讼 14/],
])(
  'a result shows the registration facts in %s',
  async (language, expected) => {
    await renderSearch(echoQuery, { language, params: { query: '澜屿' } });
    expect(
      await screen.findByRole('button', { name: '杭州澜屿有限公司' }),
    ).toHaveTextContent(expected);
  },
);

test('the matched characters are highlighted', async () => {
  await renderSearch(echoQuery, { params: { query: '澜屿精' } });
  expect(await screen.findByText('澜屿精')).toHaveStyle({
    backgroundColor: lightTheme.colors.brandSubtle,
  });
});

test.each([
  ['shareholder', '陆晚舟', 'Shareholder: 陆晚舟'],
  ['officer', '陆晚舟', 'Officer: 陆晚舟'],
  ['representative', '陆晚舟', 'Legal representative: 陆晚舟'],
  ['former_name', '青禾机械', 'Former name: 青禾机械'],
  ['stock_name', '澜屿股份', 'Stock name: 澜屿股份'],
  ['stock_code', '399871', 'Stock code: 399871'],
  ['credit_code', CREDIT_CODE, `Credit code: ${CREDIT_CODE}`],
  ['pinyin', '杭州澜屿有限公司', 'Matched by pinyin'],
  ['similar_name', '杭州澜屿有限公司', 'Similar name, not an exact match'],
])('a match by %s shows its reason', async (kind, text, expected) => {
  const match = { kind, segments: [{ text, isMatch: true }] };
  await renderSearch(createPage([createCompany('澜屿', { match })]));
  await submitQuery('陆晚舟');
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('several matches by person carry a warning about namesakes', async () => {
  const match = {
    kind: 'officer',
    segments: [{ text: '王伟', isMatch: true }],
  };
  await renderSearch(
    createPage(
      ['A', 'B'].map(creditCode =>
        createCompany('澜屿', { creditCode, match }),
      ),
    ),
  );
  await submitQuery('王伟');
  expect(await screen.findByText(/may be different people/)).toBeOnTheScreen();
});

test('a slow earlier response does not replace a later one', async () => {
  let resolveSlowResponse;
  const slowResponse = new Promise(resolve => {
    resolveSlowResponse = resolve;
  });
  await renderSearch(request =>
    request.params.query === '青禾' ? slowResponse : echoQuery(request),
  );
  await submitQuery('青禾');
  await submitQuery('澜屿');
  await screen.findByText('杭州澜屿有限公司');
  await act(async () =>
    resolveSlowResponse(createPage([createCompany('青禾')])),
  );
  expect(screen.getByText(/^杭州/)).toHaveTextContent('杭州澜屿有限公司');
});

test('the input stays mounted when results arrive, which keeps an IME composition', async () => {
  await renderSearch();
  const input = screen.getByRole('searchbox');
  enterText('lan yu');
  await screen.findByTestId('search-results');
  expect(screen.getByRole('searchbox') === input).toBe(true);
});

test('editing the query removes the previous results', async () => {
  await renderSearch(echoQuery, { params: { query: '澜屿' } });
  await screen.findByText('杭州澜屿有限公司');
  enterText('青禾');
  expect(screen.queryByText('杭州澜屿有限公司')).toBeNull();
});

describe('paging', () => {
  const firstPage = createPage([createCompany('澜屿')], 'next');
  const secondPage = createPage([createCompany('青禾', { creditCode: 'B' })]);

  test('the end of the list appends the next page', async () => {
    await renderSearch(({ params }) =>
      params.cursor ? secondPage : firstPage,
    );
    await submitQuery('杭州');
    await scrollToEnd();
    await waitFor(() => expect(screen.getAllByText(/^杭州.+/)).toHaveLength(2));
  });

  test('a failed page can be retried', async () => {
    const { server } = await renderSearch(({ params }) =>
      params.cursor ? createErrorResponse(500, 'internal_error') : firstPage,
    );
    await submitQuery('杭州');
    await scrollToEnd();
    const retryButton = await screen.findByRole('button', {
      name: 'Try again',
    });
    server.routes[ROUTE] = secondPage;
    fireEvent.press(retryButton);
    await waitFor(() => expect(screen.getAllByText(/^杭州.+/)).toHaveLength(2));
  });
});

test('no results names the query', async () => {
  await renderSearch(createPage([]), { params: { query: '青禾' } });
  expect(
    await screen.findByText('No company matches “青禾”'),
  ).toBeOnTheScreen();
});

test.each([
  ['en', /The search took too long/],
  ['zh', /搜索超时/],
])('a search timeout is explained in %s', async (language, expected) => {
  await renderSearch(createErrorResponse(503, 'search_timeout'), {
    language,
    params: { query: '澜屿' },
  });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([0, 1])(
  'an incomplete page of %i companies says that more may match',
  async length => {
    const items = Array.from({ length }, () => createCompany('澜屿'));
    await renderSearch(
      { ...createPage(items), isIncomplete: true },
      { params: { query: '澜屿' } },
    );
    expect(
      await screen.findByText(/More companies may match/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/No company matches/)).toBeNull();
  },
);

test('a failed search can be retried', async () => {
  const { server } = await renderSearch(
    createErrorResponse(500, 'internal_error'),
    { params: { query: '澜屿' } },
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.routes[ROUTE] = echoQuery;
  fireEvent.press(retryButton);
  expect(await screen.findByText('杭州澜屿有限公司')).toBeOnTheScreen();
});

test('offline, the screen explains that search needs a connection', async () => {
  await renderSearch(echoQuery, { isOnline: false, params: { query: '澜屿' } });
  expect(
    await screen.findByText(/Search needs a connection/),
  ).toBeOnTheScreen();
});

test('the search runs when the connection returns', async () => {
  const { setOnline } = await renderSearch(echoQuery, {
    isOnline: false,
    params: { query: '澜屿' },
  });
  await setOnline(true);
  expect(await screen.findByText('杭州澜屿有限公司')).toBeOnTheScreen();
});

test("a result opens the company's profile", async () => {
  const { onNavigate } = await renderSearch(echoQuery, {
    params: { query: '澜屿' },
  });
  const name = await screen.findByText('杭州澜屿有限公司');
  await act(async () => fireEvent.press(name));
  expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
    creditCode: CREDIT_CODE,
  });
});

describe('recent searches', () => {
  async function getRecentSearches(queries) {
    await renderSearch(createPage([]));
    for (const query of queries) {
      await submitQuery(query);
    }
    enterText('');
    const labels = await screen.findAllByText(/^query \d+$/);
    return labels.map(label => label.props.children);
  }

  test('the last 20 are kept, newest first', async () => {
    const queries = Array.from({ length: 21 }, (_, index) => `query ${index}`);
    expect(await getRecentSearches(queries)).toEqual(
      queries.slice(1).reverse(),
    );
  });

  test('a repeated search moves to the front', async () => {
    expect(await getRecentSearches(['query 1', 'query 2', 'query 1'])).toEqual([
      'query 1',
      'query 2',
    ]);
  });
});
