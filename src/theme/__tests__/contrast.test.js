import { darkTheme, lightTheme } from '..';

const SURFACES = ['backgroundScreen', 'backgroundCard', 'backgroundInset'];
const HERO_SURFACES = ['heroStart', 'heroEnd', 'heroInset'];
const TINTS = [
  'brandSubtle',
  'riskLowFill',
  'riskMediumFill',
  'riskHighFill',
  'infoFill',
];

const TEXT_BACKGROUNDS = {
  textPrimary: [...SURFACES, ...TINTS],
  textSecondary: [...SURFACES, ...TINTS, 'disabledFill'],
  textBrand: [...SURFACES, 'brandSubtle'],
  textLink: [...SURFACES, ...TINTS],
  heroText: HERO_SURFACES,
  heroTextSecondary: HERO_SURFACES,
  heroTextBrand: HERO_SURFACES,
  actionText: ['actionFill'],
  brandFillText: ['brandFill'],
  badgeText: ['badgeFill'],
  riskLowText: [...SURFACES, 'riskLowFill'],
  riskMediumText: [...SURFACES, 'riskMediumFill'],
  riskHighText: [...SURFACES, 'riskHighFill'],
  infoText: [...SURFACES, 'infoFill'],
  monogramText: [1, 2, 3, 4, 5, 6].map(number => `monogram${number}`),
};

const GRAPHIC_BACKGROUNDS = {
  borderControl: ['backgroundScreen', 'backgroundCard'],
  chartMedian: ['chartBand'],
  backgroundCard: [
    'riskLowGraphic',
    'riskMediumGraphic',
    'riskHighGraphic',
    ...[1, 2, 3, 4, 5].map(number => `chartSeries${number}`),
  ],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minimumRatio, backgroundsByToken, colors) {
  return Object.entries(backgroundsByToken).flatMap(([token, backgrounds]) =>
    backgrounds
      .filter(
        background =>
          getContrastRatio(colors[token], colors[background]) < minimumRatio,
      )
      .map(background => `${token} on ${background}`),
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_, { colors }) => {
  test('text has a contrast ratio of at least 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_BACKGROUNDS, colors)).toEqual([]);
  });

  test('outlines and chart marks have a contrast ratio of at least 3', () => {
    expect(findPairsBelow(3, GRAPHIC_BACKGROUNDS, colors)).toEqual([]);
  });
});

test('both themes define the same tokens', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
});
