export const CHART_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Returns the rounded change from baseline to current amps in percent, or null for a zero baseline. */
export function getPercentChange({ baselineAmps, currentAmps }) {
  if (baselineAmps === 0) {
    return null;
  }
  return Math.round(((currentAmps - baselineAmps) / baselineAmps) * 100);
}

/** Returns an event's series as `{ position, amps }`, where `position` runs from 0 to 1 over 24 hours. */
export function getSeriesPoints({ series, detectedAt }) {
  const windowStart = Date.parse(detectedAt) - CHART_WINDOW_MS;
  return series.map(({ t, amps }) => ({
    t,
    amps,
    position: (Date.parse(t) - windowStart) / CHART_WINDOW_MS,
  }));
}

export function getSparklinePoints({ sparkline }) {
  return sparkline.map((amps, index) => ({
    amps,
    position: index / (sparkline.length - 1),
  }));
}

export function getPeakAmps(points) {
  return Math.max(0, ...points.map(point => point.amps ?? 0));
}

/** Returns the `{ start, end }` positions of each gap. The server puts a reading on both sides of one. */
export function getGaps(points) {
  return points.flatMap((point, index) =>
    point.amps === null
      ? [{ start: points[index - 1].position, end: points[index + 1].position }]
      : [],
  );
}

export function findNearestReading(points, position) {
  const getDistance = point => Math.abs(point.position - position);
  return points
    .filter(point => point.amps !== null)
    .reduce((nearest, point) =>
      getDistance(point) < getDistance(nearest) ? point : nearest,
    );
}
