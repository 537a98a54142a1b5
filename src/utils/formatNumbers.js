import { convertDistance, getDistance } from 'geolib';

const readingFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 2,
});
const integerFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});
const dollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

export function formatInteger(value) {
  return integerFormat.format(value);
}

export function formatReading(value) {
  return readingFormat.format(value);
}

export function formatAmps(amps) {
  return `${formatReading(amps)}\u00a0A`;
}

export function formatWatts(watts) {
  return `${formatReading(watts)} W`;
}

export function formatMoney(cents) {
  return dollarFormat.format(cents / 100);
}

/** Omits the cents of a whole-dollar amount. */
export function formatShortMoney(cents) {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Formats `count` with a `noun` whose plural adds an s: "1 photo", "3 photos". */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats the straight-line distance between two `{ lat, lng }` points. */
export function formatDistance(from, to) {
  const meters = getDistance(
    { lat: from.lat, lng: from.lng },
    { lat: to.lat, lng: to.lng },
  );
  const miles = convertDistance(meters, 'mi');
  return `${miles < 100 ? miles.toFixed(1) : formatInteger(miles)} mi`;
}
