/** Monday 11 January 2027, 09:41 local time. */
export const START_TIME = new Date(2027, 0, 11, 9, 41);
