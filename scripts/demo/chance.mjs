import {
  addDays,
  dayOf,
  dayStart,
  HOUR_MS,
  inZone,
  memoised,
  nowInstant,
  seededRandom,
  toInstant,
} from '@field-service/rules';

export const ZONE = 'Europe/London';

export const random = seededRandom(2);
export const happens = (share) => random() < share;
export const between = (least, most) => least + Math.floor(random() * (most - least + 1));
export const pick = (list) => list[between(0, list.length - 1)];

/** A position up to so many degrees of latitude from another. */
export const near = ({ lat, lng }, spread) => ({
  lat: Number((lat + (random() - random()) * spread).toFixed(5)),
  lng: Number((lng + (random() - random()) * spread * 1.6).toFixed(5)),
});

export const NOW = nowInstant();
const today = dayOf(NOW, ZONE);

// Time zones are slow to work with, and thousands of records share a few hundred days.
const startOf = memoised((day) => Date.parse(dayStart(day, ZONE)));

export const dayIn = memoised((days) => addDays(today, days));
export const weekdayOf = memoised((day) => inZone(day, ZONE).weekday);
export const timeOn = (day, hours) => toInstant(startOf(day) + Math.round(hours * HOUR_MS));

/** The day so many days ago, or any weekday before it in its week if that was at a weekend. */
export const workdayAgo = (days) => {
  const weekday = weekdayOf(dayIn(-days));
  return dayIn(weekday > 5 ? -days - weekday + between(1, 5) : -days);
};

/** When the utility began to use the app. */
export const OPENED_AT = timeOn(dayIn(-200), 9);
