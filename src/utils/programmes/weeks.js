import { addDays, addIntervals, daysBetween } from '@field-service/rules';

/** Weeks of seven days from today, each `{from, to, amount}`. */
export const weeksFrom = (today, count) =>
  Array.from({ length: count }, (_, week) => ({
    from: addDays(today, 7 * week),
    to: addDays(today, 7 * week + 6),
    amount: 0,
  }));

/** Adds to the week that holds the day. What is overdue counts in the first. */
export const addOn = (weeks, day, amount) => {
  const week = weeks[Math.max(0, Math.floor(daysBetween(weeks[0].from, day) / 7))];
  if (week) week.amount += amount;
};

/** Adds `amount` for every round that follows one due on each of `dueDays`, if each is done on its day or else today. */
export const addLaterRounds = (weeks, dueDays, every, amount) => {
  const [today, lastDay] = [weeks[0].from, weeks.at(-1).to];
  const counts = new Map();
  for (const dueOn of dueDays) {
    const doneOn = dueOn < today ? today : dueOn;
    counts.set(doneOn, (counts.get(doneOn) ?? 0) + 1);
  }
  counts.forEach((count, doneOn) => {
    for (let day = addIntervals(doneOn, every); day <= lastDay; day = addIntervals(day, every)) {
      addOn(weeks, day, count * amount);
    }
  });
};
