const twoDigits = (number) => String(number).padStart(2, '0');

/** The local calendar date as YYYY-MM-DD. */
export const dateKey = (date = new Date()) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** Local noon on that date, which no daylight-saving change can move off it. */
export const dateOfKey = (key) => new Date(`${key}T12:00:00`);

/** As in "March 14, 2027". */
export const longDate = (key) =>
  dateOfKey(key).toLocaleDateString('en-US', {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
