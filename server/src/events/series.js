const MINUTE_MS = 60 * 1000;
const WINDOW_MS = 24 * 60 * MINUTE_MS;
const CHART_BUCKET_COUNT = 288;
const SPARKLINE_BUCKET_COUNT = 48;
// A sparkline is only drawn, and a computed reading's 17 digits would triple a queue's size.
const SPARKLINE_SIGNIFICANT_DIGITS = 3;

const GAP_INTERVAL_FACTOR = 2.5;
// Twice the chart's bucket width, so a gap marker has a bucket to itself and adds no third point.
const MIN_GAP_MS = (2 * WINDOW_MS) / CHART_BUCKET_COUNT;
const MAX_GAP_MS = 120 * MINUTE_MS;

/** Returns the longest interval between `samples` that is not a gap, from their median interval. */
function getGapThresholdMs(samples) {
  const intervals = new Float64Array(
    samples.slice(1).map((sample, index) => sample.time - samples[index].time),
  )
    .filter(interval => interval > 0)
    .sort();
  const medianInterval = intervals[Math.floor((intervals.length - 1) / 2)] ?? 0;
  return Math.min(
    Math.max(medianInterval * GAP_INTERVAL_FACTOR, MIN_GAP_MS),
    MAX_GAP_MS,
  );
}

/** Returns `samples` with an `amps: null` point in the middle of each gap. */
function insertGapMarkers(samples) {
  const thresholdMs = getGapThresholdMs(samples);
  const points = [];
  for (const sample of samples) {
    const previous = points.at(-1);
    if (previous && sample.time - previous.time > thresholdMs) {
      points.push({ time: (previous.time + sample.time) / 2, amps: null });
    }
    points.push(sample);
  }
  return points;
}

function groupIntoBuckets(points, windowStart, bucketCount) {
  const buckets = Array.from({ length: bucketCount }, () => []);
  for (const point of points) {
    const index = Math.floor(
      ((point.time - windowStart) * bucketCount) / WINDOW_MS,
    );
    buckets[Math.min(index, bucketCount - 1)].push(point);
  }
  return buckets;
}

/** Returns the minimum and the maximum of `samples` in time order, or the ends of a flat run. */
function getExtremes(samples) {
  const minimum = samples.reduce((best, sample) =>
    sample.amps < best.amps ? sample : best,
  );
  const maximum = samples.reduce((best, sample) =>
    sample.amps >= best.amps ? sample : best,
  );
  return minimum.time <= maximum.time ? [minimum, maximum] : [maximum, minimum];
}

function buildChartPoints(points, windowStart) {
  if (points.length <= CHART_BUCKET_COUNT * 2) {
    return points;
  }
  return groupIntoBuckets(points, windowStart, CHART_BUCKET_COUNT).flatMap(
    bucket => (bucket.length <= 2 ? bucket : getExtremes(bucket)),
  );
}

/** Returns the latest reading before `time`, or null in a gap and outside the series. */
function getAmpsAt(points, time) {
  const nextIndex = points.findIndex(point => point.time >= time);
  if (nextIndex <= 0 || points[nextIndex].amps === null) {
    return null;
  }
  return points[nextIndex - 1].amps;
}

function roundAmps(amps) {
  return amps === null
    ? null
    : Number(amps.toPrecision(SPARKLINE_SIGNIFICANT_DIGITS));
}

function buildSparkline(points, windowStart) {
  if (points.length === 0) {
    return [];
  }
  return groupIntoBuckets(points, windowStart, SPARKLINE_BUCKET_COUNT).flatMap(
    (bucket, index) => {
      const samples = bucket.filter(point => point.amps !== null);
      if (samples.length > 0) {
        return getExtremes(samples).map(sample => sample.amps);
      }
      const amps = getAmpsAt(
        points,
        windowStart + (index * WINDOW_MS) / SPARKLINE_BUCKET_COUNT,
      );
      return [amps, amps];
    },
  );
}

/**
 * Reduces the 24 hours of `series` that end at `detectedAt` to a chart `series` of at most 576
 * points and a `sparkline` of at most 96 evenly spaced values. Both keep each bucket's minimum
 * and maximum, and mark a gap with null.
 */
export function downsampleSeries(series, detectedAt) {
  const windowEnd = detectedAt.getTime();
  const windowStart = windowEnd - WINDOW_MS;
  const samples = series
    .map(({ t, amps }) => ({ time: t.getTime(), amps }))
    .filter(({ time }) => time >= windowStart && time <= windowEnd)
    .sort((first, second) => first.time - second.time);
  const points = buildChartPoints(insertGapMarkers(samples), windowStart);

  return {
    series: points.map(({ time, amps }) => ({ t: new Date(time), amps })),
    sparkline: buildSparkline(points, windowStart).map(roundAmps),
  };
}
