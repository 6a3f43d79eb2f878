/** The picker has no web version; there the date is typed. */
export const CalendarButton = (): null => null;
