import { layOutBand, layOutLabels, MARKER_RADIUS } from '../bandLayout';
import { layOutBars } from '../trend';

const WIDTH = 300;
const BENCHMARK = { p25: '-0.1', median: '0', p75: '0.3' };

test('positions a negative value between its quartiles', () => {
  const { quartiles, marker } = layOutBand(BENCHMARK, '-0.05', WIDTH);
  expect(marker.x).toBeCloseTo((quartiles[0] + quartiles[1]) / 2);
  expect(marker.overflow).toBe(0);
});

test.each([
  ['900', WIDTH - MARKER_RADIUS, 1],
  ['-900', MARKER_RADIUS, -1],
])('clamps the outlier %s to the edge', (value, x, overflow) => {
  expect(layOutBand(BENCHMARK, value, WIDTH).marker).toEqual({ x, overflow });
});

test('has no marker for a null value', () => {
  expect(layOutBand(BENCHMARK, null, WIDTH).marker).toBeNull();
});

test('centres the band when the quartiles are equal', () => {
  const benchmark = { p25: '1', median: '1', p75: '1' };
  expect(layOutBand(benchmark, '1', WIDTH).marker.x).toBeCloseTo(WIDTH / 2);
});

test.each([
  [
    'keeps separate labels under their quartiles',
    [90, 150, 210],
    [90, 150, 210],
  ],
  ['separates overlapping labels', [148, 150, 152], [104, 150, 196]],
  ['keeps labels inside the width', [0, 1, 2], [20, 66, 112]],
])('%s', (name, quartiles, expected) => {
  expect(layOutLabels(quartiles, 40, WIDTH)).toEqual(expected);
});

test('draws negative bars below the baseline and no bar for a null value', () => {
  expect(layOutBars(['30', '-10', null], 80)).toEqual({
    baseline: 20,
    bars: [
      { offset: 20, length: 60, isNegative: false },
      { offset: 0, length: 20, isNegative: true },
      { offset: 20, length: 0, isNegative: false },
    ],
  });
});

test('draws empty bars when every value is zero', () => {
  expect(layOutBars(['0', '0'], 80).bars.map(bar => bar.length)).toEqual([
    0, 0,
  ]);
});
