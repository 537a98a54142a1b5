import dayjs from 'dayjs';

const TWELVE_HOUR_TEMPLATE = 'h:mm\u00a0A';
let clockTemplate = TWELVE_HOUR_TEMPLATE;

/** Hermes's Intl follows the locale and ignores the phone's 24-hour setting, so App passes it in. */
export function setClockFormat(uses24HourClock) {
  clockTemplate = uses24HourClock ? 'HH:mm' : TWELVE_HOUR_TEMPLATE;
}

export function formatTime(time) {
  return dayjs(time).format(clockTemplate);
}

export function formatWeekdayTime(time) {
  return dayjs(time).format(`ddd ${clockTemplate}`);
}

export function formatShortDate(time) {
  return dayjs(time).format('MMM D');
}

export function formatDate(time) {
  return dayjs(time).format('MMM D, YYYY');
}

/** Formats `time` as "9:14 AM" today, "yesterday, 4:20 PM", or "Jan 4, 4:20 PM". */
export function formatRecentTime(time, now = Date.now()) {
  if (dayjs(time).isSame(now, 'day')) {
    return formatTime(time);
  }
  const isYesterday = dayjs(time).add(1, 'day').isSame(now, 'day');
  return `${isYesterday ? 'yesterday' : formatShortDate(time)}, ${formatTime(time)}`;
}

export function formatAge(time, now) {
  const minutes = dayjs(now).diff(time, 'minute');
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h ago` : `${Math.floor(hours / 24)} d ago`;
}

export function formatMinutesAndSeconds(seconds) {
  const wholeSeconds = Math.max(0, Math.round(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Formats a `YYYY-MM` month. Day.js parses it as local time; `new Date` would use UTC and shift it. */
export function formatMonth(month, template = 'MMMM YYYY') {
  return dayjs(month).format(template);
}

export function formatShortDateInZone(time, timeZone) {
  return new Date(time).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone,
  });
}
