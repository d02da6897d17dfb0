import { getText, pressButton } from '../support/actions';
import { LONG_NAME_COMPANY, MOCKUP_COMPANY } from '../support/companies';
import {
  createAnalysedStatement,
  DISTRESSED_FIGURES,
  SOUND_FIGURES,
} from '../support/statements';
import { defineScreen } from './support/defineScreen';

const ANALYSIS = {
  navigate: ({ page, t }) => pressButton(page, t('home:shortcuts.analyse')),
  open: ({ page, t }) =>
    page
      .getByRole('button', { name: t('statements:states.analysed') })
      .first()
      .click(),
  getContent: ({ page, t }) => getText(page, t('analysis:ratios.coreTitle')),
};

/** Returns a `prepare` step that analyses each of `contents`, the last being the newest. */
const prepareAnalyses =
  (company, contents) =>
  async ({ api }) => {
    for (const content of contents) {
      await createAnalysedStatement(api, company, content);
    }
  };

defineScreen('statement-analysis', {
  ...ANALYSIS,
  prepare: prepareAnalyses(MOCKUP_COMPANY, [
    { figures: SOUND_FIGURES, scale: 74_000, period: '2023FY' },
    { figures: SOUND_FIGURES, scale: 91_000, period: '2024FY' },
    { figures: SOUND_FIGURES, scale: 100_000, period: '2025FY' },
  ]),
  requestPath: /\/analysis$/,
  contentHeight: 2400,
});

defineScreen('statement-analysis-warnings', {
  ...ANALYSIS,
  prepare: prepareAnalyses(LONG_NAME_COMPANY, [
    { figures: SOUND_FIGURES, scale: 123_456_789.01, period: '2024Q3' },
    { figures: DISTRESSED_FIGURES, scale: 123_456_789.01, period: '2025Q3' },
  ]),
  contentHeight: 3000,
});

defineScreen('statement-analysis-sparse', {
  ...ANALYSIS,
  prepare: prepareAnalyses(MOCKUP_COMPANY, [
    {
      figures: { current_assets: [200, 180], current_liabilities: [0, 90] },
      scale: 1,
      period: '2025FY',
    },
  ]),
});

defineScreen('statement-analysis-definition', {
  prepare: prepareAnalyses(MOCKUP_COMPANY, [
    { figures: SOUND_FIGURES, scale: 123_456_789.01, period: '2025FY' },
  ]),
  navigate: async context => {
    await ANALYSIS.navigate(context);
    await ANALYSIS.open(context);
  },
  open: ({ page }) => page.getByTestId('ratio-current_ratio').click(),
  getContent: ({ page, t }) => getText(page, t('analysis:ratios.higherBetter')),
});
