// The scale extends this many interquartile ranges beyond each quartile.
const SCALE_MARGIN = 0.85;
const MINIMUM_RANGE = 0.0001;
const LABEL_GAP = 6;

export const MARKER_RADIUS = 8;

const clampNumber = (value, minimum, maximum) =>
  Math.min(Math.max(value, minimum), maximum);

/**
 * Returns the x coordinates of the quartiles and of `value` in `width` points.
 * The scale depends only on `benchmark`, so an outlier cannot shrink the band:
 * it is clamped to the edge, and `marker.overflow` is -1 or 1.
 */
export function layOutBand(benchmark, value, width) {
  const [p25, median, p75] = [
    benchmark.p25,
    benchmark.median,
    benchmark.p75,
  ].map(Number);
  const margin = Math.max(p75 - p25, MINIMUM_RANGE) * SCALE_MARGIN;
  const minimum = p25 - margin;
  const maximum = p75 + margin;
  const getX = number =>
    MARKER_RADIUS +
    ((number - minimum) / (maximum - minimum)) * (width - 2 * MARKER_RADIUS);

  const clampedValue = clampNumber(Number(value), minimum, maximum);
  return {
    quartiles: [p25, median, p75].map(getX),
    marker:
      value === null
        ? null
        : {
            x: getX(clampedValue),
            overflow: Math.sign(Number(value) - clampedValue),
          },
  };
}

/** Returns the centres of the three quartile labels, moved apart and kept inside `width`. */
export function layOutLabels([p25, median, p75], labelWidth, width) {
  const step = labelWidth + LABEL_GAP;
  const first = labelWidth / 2;
  const last = width - first;
  const center = clampNumber(median, first + step, last - step);
  return [
    clampNumber(p25, first, center - step),
    center,
    clampNumber(p75, center + step, last),
  ];
}
