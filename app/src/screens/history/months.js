// Months as YYYY-MM text, and their weeks for a calendar.
import { addDays, firstDayOf, monthAfter, monthOf } from '@wellbeing/rules/days';

export const monthBefore = (month) => monthOf(addDays(firstDayOf(month), -1));

export const lastDayOf = (month) => addDays(firstDayOf(monthAfter(month)), -1);

// Weeks from Monday, with null where a day belongs to another month.
export function weeksOf(month) {
  const first = firstDayOf(month);
  const daysSinceMonday = (new Date(first).getUTCDay() + 6) % 7;
  const dayIn = (week, weekday) => {
    const day = addDays(first, week * 7 + weekday - daysSinceMonday);
    return monthOf(day) === month ? day : null;
  };
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => dayIn(week, weekday)),
  ).filter((week) => week.some(Boolean));
}
