import { seededRandom } from './random.js';
import { Search } from './search.js';
import { Tour } from './tour.js';
import { travelTable } from './travel.js';

// A whole number, since sums of those are quicker than sums with Infinity.
const NO_DEADLINE_S = 2 ** 29;
const NO_BASE = 0;

/** The search's budget: about 0.6 s on one core up to 150 tasks, and 3 s beyond. A handful of tasks needs less. */
const effortFor = (count) => (count > 150 ? 130e6 : Math.min(30e6, 20_000 * count ** 2));

/** Numbers the places: first "no base", which is no distance from anywhere, then each site, base and start. */
const placesOf = (people, tasks) => {
  const points = [null];
  const add = ({ lat, lng }) => points.push({ lat, lng }) - 1;
  const sites = new Map();
  for (const task of tasks) if (!sites.has(task.locationId)) sites.set(task.locationId, add(task));
  const bases = people.map(({ base }) => (base ? add(base) : NO_BASE));
  return { points, sites, bases, starts: people.map(({ start }, index) => (start ? add(start) : bases[index])) };
};

const jobOf = ({ id, durationS, dueS, rank, goesFirst = false, isPlanned }, place) => ({
  id,
  place,
  durationS,
  dueS: dueS ?? NO_DEADLINE_S,
  rank: isPlanned ? -1 : rank,
  goesFirst,
  tour: null,
  tours: [],
  reachS: 0,
  turn: 0.5,
  nearest: null,
  reason: 'no_room',
});

/** Gives the tour what is already planned. That stays even where it is late, and a day that it overfills takes no more. */
const keepPlanned = (tour, jobs) => {
  tour.jobs = [...jobs.filter((job) => job.goesFirst), ...jobs.filter((job) => !job.goesFirst)];
  tour.update();
  tour.jobs.forEach((job, index) => (job.dueS = Math.max(job.dueS, tour.leaveS[index + 1])));
  tour.update();
};

/** Sets the `tours` that could do the job if they did nothing else, or else the `reason` why none can. */
const findTakers = (job, allowed) => {
  const outS = (tour) => tour.legs[tour.start][job.place];
  const homeS = (tour) => tour.legs[job.place][tour.base];
  const inReach = allowed.filter((tour) => tour.fromS + outS(tour) + job.durationS + homeS(tour) <= tour.toS);
  const inTime = inReach.filter((tour) => tour.fromS + outS(tour) + job.durationS <= job.dueS);
  job.tours = (job.tour ? [job.tour] : inTime).filter((tour) => tour.spareS >= 0);
  job.reachS = Math.min(NO_DEADLINE_S, ...job.tours.map(outS));
  if (!allowed.length) job.reason = 'nobody';
  else if (!inReach.length) job.reason = 'out_of_reach';
  else if (!inTime.length) job.reason = 'due_too_soon';
};

/**
 * Plans one day. Times are seconds from its start.
 *
 * - `people` are `{id, base, start?, fromS, toS}`. `base` is a point or null, and they set off from it unless they have a
 *   `start`.
 * - `tasks` are `{id, locationId, lat, lng, durationS, rank, dueS?, goesFirst?, personIds?, isPlanned?}`. As many as fit
 *   of rank 0 are planned, then of rank 1, and so on, with the least travel. `personIds` limits who may do one. Those
 *   that are already planned come in their order, and stay with their one person. A day that gains nothing keeps
 *   its order.
 *
 * Returns each person's `taskIds` in order, and what was `left`, with the reason.
 */
export const planDay = ({ people, tasks, speedKmh, seed = 1, effort = effortFor(tasks.length) }) => {
  const { points, sites, bases, starts } = placesOf(people, tasks);
  const legs = travelTable(points, speedKmh);
  const tours = people.map(
    ({ fromS, toS }, index) => new Tour({ start: starts[index], base: bases[index], fromS, toS }, legs),
  );
  const tourOf = new Map(people.map(({ id }, index) => [id, tours[index]]));
  const jobs = tasks.map((task) => jobOf(task, sites.get(task.locationId)));

  const isPlannedFor = (id) => (job, index) => tasks[index].isPlanned && tasks[index].personIds[0] === id;
  tourOf.forEach((tour, id) => keepPlanned(tour, jobs.filter(isPlannedFor(id))));
  jobs.forEach((job, index) => findTakers(job, tasks[index].personIds?.flatMap((id) => tourOf.get(id) ?? []) ?? tours));

  const plannedBefore = tours.map((tour) => [...tour.jobs]);
  const movable = jobs.filter((job) => job.tours.length);
  new Search(tours, movable, legs, seededRandom(seed)).run(effort);
  const days = tours.map((tour, index) =>
    tour.jobs.length > plannedBefore[index].length ? tour.jobs : plannedBefore[index],
  );
  return {
    people: people.map(({ id }, index) => ({ id, taskIds: days[index].map((job) => job.id) })),
    left: jobs.filter((job) => !job.tour).map(({ id, reason }) => ({ taskId: id, reason })),
  };
};
