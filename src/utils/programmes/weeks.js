import { addDays, addIntervals, daysBetween, memoised, nextDueOf } from '@field-service/rules';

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
export const addLaterRounds = (weeks, dueDays, programme, amount) => {
  const [today, lastDay] = [weeks[0].from, weeks.at(-1).to];
  const roundAfter = memoised((dueOn) =>
    nextDueOf(programme, { lastDueOn: dueOn, lastDoneOn: dueOn < today ? today : dueOn }),
  );
  const counts = new Map();
  for (const dueOn of dueDays.filter((day) => day < lastDay)) {
    const nextOn = roundAfter(dueOn);
    counts.set(nextOn, (counts.get(nextOn) ?? 0) + 1);
  }
  counts.forEach((count, nextOn) => {
    for (let day = nextOn; day <= lastDay; day = addIntervals(day, programme.every)) {
      addOn(weeks, day, count * amount);
    }
  });
};
