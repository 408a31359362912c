import moment from 'moment';

// Everything here is in the device's time zone.

/** `Today`, `Yesterday`, `Monday, January 4`, or with the year when it is another. */
export function formatDay(time) {
  const day = moment(time);
  const written = day.isSame(moment(), 'year')
    ? 'dddd, MMMM D'
    : 'MMMM D, YYYY';
  return nearDay(day) ?? day.format(written);
}

export const formatClock = time => moment(time).format('LT');

/** `Today, 11:05 AM`, `Jan 4, 4:20 PM` or `Dec 30, 2025, 9:00 AM`. */
export const formatDayAndClock = time =>
  `${shortDay(moment(time))}, ${formatClock(time)}`;

/** `11:05 AM` today, and otherwise `Yesterday` or `Jan 4`. */
export const formatClockOrDay = time =>
  moment().isSame(time, 'day') ? formatClock(time) : shortDay(moment(time));

/** A time that stands on its own: `Jan 7, 2027, 4:30:00 PM (UTC-10:00)`. */
export const formatForRecord = time =>
  moment(time).format('ll, LTS [(UTC]Z[)]');

export const fileStamp = time => moment(time).format('YYYY-MM-DD_HHmm');

const shortDay = day =>
  nearDay(day) ?? day.format(day.isSame(moment(), 'year') ? 'MMM D' : 'll');

function nearDay(day) {
  if (day.isSame(moment(), 'day')) {
    return 'Today';
  }
  return day.isSame(moment().subtract(1, 'day'), 'day') ? 'Yesterday' : null;
}

/** Recordings, newest first, with a `{day}` heading before each day's first. */
export function withDayHeadings(recordings) {
  let lastDay;
  return recordings.flatMap(recording => {
    const day = new Date(recording.startedAt).toDateString();
    const opensDay = day !== lastDay;
    lastDay = day;
    return opensDay
      ? [{id: day, day: recording.startedAt}, recording]
      : [recording];
  });
}
