const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const twoDigits = (number) => String(number).padStart(2, '0');

/** The local calendar day of a moment, as "2027-01-07". */
export const dayOf = (moment) =>
  `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;

/** Local noon, which is on the same calendar day whatever daylight saving does. */
export const noonOf = (day) => new Date(`${day}T12:00:00`);

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && dayOf(noonOf(text)) === text;

/** "Jan 7, 2027", the same in every time zone. */
export function formatDay(day) {
  const [year, month, date] = day.split('-').map(Number);
  return `${MONTHS[month - 1]} ${date}, ${year}`;
}

/** "Jan 7, 2027, 3:05 PM", in local time. */
export function formatMoment(isoText) {
  const moment = new Date(isoText);
  const hours = moment.getHours();
  return `${formatDay(dayOf(moment))}, ${hours % 12 || 12}:${twoDigits(moment.getMinutes())} ${hours < 12 ? 'AM' : 'PM'}`;
}
