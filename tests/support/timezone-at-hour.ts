/** Returns a time zone in which the current hour is `localHour`. */
export function getTimezoneAtHour(localHour) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 35) % 24) - 11;
  // The sign in an Etc/GMT name is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
