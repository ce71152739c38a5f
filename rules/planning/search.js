import { ARRIVAL_COST_S } from './tour.js';

// Ruin and recreate under simulated annealing, after Christiaens and Vanden Berghe, "Slack Induction by String
// Removals" (2020). Each round takes runs of stops out of neighbouring tours and puts jobs back where they cost least.

const MEAN_REMOVED = 10;
const LONGEST_RUN = 10;
const NEIGHBOURS = 100;
const MOST_NEWCOMERS = 6;
/** How often a round begins at an unplanned job, and how often it then clears a whole tour to make room for it. */
const [FROM_UNPLANNED, CLEAR_TOUR] = [0.2, 0.2];
/** How often a tour passes over one of its gaps, which lets a round find an order that the cheapest gap hides. */
const SKIP_GAP = 0.1;
/** The annealing temperature at the start and at the end, as shares of the mean leg. */
const [FIRST_HEAT, LAST_HEAT] = [1, 0.02];
/** For this share of the search, time at work counts as a cost too: time saved is room for one more job. */
const MAKING_ROOM = 0.8;

const NO_OFFER = 2 ** 30;

const sum = (list, valueOf) => list.reduce((total, item) => total + valueOf(item), 0);

const nearestTo = (job, jobs, legs) => {
  const fromJob = legs[job.place];
  const nearest = [];
  for (const other of jobs) {
    let index = nearest.length;
    while (index > 0 && fromJob[nearest[index - 1].place] > fromJob[other.place]) index -= 1;
    if (index === NEIGHBOURS) continue;
    nearest.splice(index, 0, other);
    if (nearest.length > NEIGHBOURS) nearest.pop();
  }
  return nearest;
};

/** Improves `tours` by moving `jobs` among them. A job's `rank` is its priority, 0 the highest, and `tours` those that may take it. */
export class Search {
  constructor(tours, jobs, legs, random) {
    Object.assign(this, { tours, jobs, legs, random });
    /** The work done so far, in gaps tried. It stands in for time, so that the result is the same on any machine. */
    this.effort = 0;
    this.best = { cost: NO_OFFER, tour: null, gap: 0 };
    /** For each tour that this round has changed: its jobs, cost and work before. */
    this.before = new Map();
  }

  pick(list) {
    return list[Math.floor(this.random() * list.length)];
  }

  open(tour) {
    if (this.before.has(tour)) return;
    this.before.set(tour, { jobs: tour.jobs, cost: tour.cost, workS: tour.workS });
    tour.jobs = tour.jobs.slice();
  }

  insert(job, skipShare) {
    const { best } = this;
    best.cost = NO_OFFER;
    for (const tour of job.tours) {
      if (tour.spareS < job.durationS) continue;
      const gaps = tour.jobs.length + 1;
      const chance = this.random();
      tour.offer(job, best, chance < skipShare ? Math.floor((chance / skipShare) * gaps) : -1);
      this.effort += gaps;
    }
    this.effort += job.tours.length + 40;
    if (best.cost === NO_OFFER) return;
    this.open(best.tour);
    best.tour.jobs.splice(best.gap, 0, job);
    best.tour.update();
  }

  /** Puts in every job that still fits, the most pressing first. */
  fill() {
    const waiting = this.jobs.filter((job) => !job.tour).sort((a, b) => a.rank - b.rank || a.durationS - b.durationS);
    for (const job of waiting) this.insert(job, 0);
    this.before.clear();
  }

  removeRun(tour, start, length, removed) {
    this.open(tour);
    for (const job of tour.jobs.splice(start, length)) {
      job.tour = null;
      removed.push(job);
    }
    tour.update();
  }

  /** Takes out runs of stops around one job. Returns those `removed`, and unplanned `newcomers` from near by. */
  ruin(unplanned, longestRun) {
    const { random } = this;
    const centre = this.pick(unplanned.length && random() < FROM_UNPLANNED ? unplanned : this.jobs);
    centre.nearest ??= nearestTo(centre, this.jobs, this.legs);
    const newcomers = centre.tour ? [] : [centre];
    for (const job of unplanned.length ? centre.nearest : []) {
      if (!job.tour && job !== centre && random() < 0.5) newcomers.push(job);
      if (newcomers.length === MOST_NEWCOMERS) break;
    }

    const removed = [];
    if (!centre.tour && random() < CLEAR_TOUR) this.removeRun(this.pick(centre.tours), 0, Infinity, removed);
    const tourCount = this.before.size + Math.floor(1 + random() * ((4 * MEAN_REMOVED) / (1 + longestRun) - 1));
    for (const job of centre.nearest) {
      if (this.before.size === tourCount) break;
      const { tour } = job;
      if (!tour || this.before.has(tour)) continue;
      const length = 1 + Math.floor(random() * Math.min(tour.jobs.length, longestRun));
      const start = tour.jobs.indexOf(job) - Math.floor(random() * length);
      this.removeRun(tour, Math.max(0, Math.min(start, tour.jobs.length - length)), length, removed);
    }
    return { removed, newcomers };
  }

  recreate(jobs) {
    const choice = this.random();
    for (const job of jobs) {
      if (choice < 0.45) job.turn = this.random();
      else if (choice < 0.65) job.turn = -job.durationS;
      else if (choice < 0.85) job.turn = -job.reachS;
      else job.turn = choice < 0.93 ? job.reachS : job.dueS;
    }
    jobs.sort((a, b) => a.turn - b.turn);
    for (const job of jobs) this.insert(job, SKIP_GAP);
  }

  /** Above 0 if the round plans more jobs at the first rank where the count differs, below 0 if fewer. */
  static gainOf({ removed, newcomers }) {
    const moved = [...removed.filter((job) => !job.tour), ...newcomers.filter((job) => job.tour)];
    moved.sort((a, b) => a.rank - b.rank);
    let gain = 0;
    for (let index = 0; index < moved.length; index += 1) {
      gain += moved[index].tour ? 1 : -1;
      if (gain && moved[index + 1]?.rank !== moved[index].rank) break;
    }
    return gain;
  }

  undo({ newcomers }) {
    for (const job of newcomers) job.tour = null;
    this.before.forEach(({ jobs }, tour) => {
      tour.jobs = jobs;
      tour.update();
    });
  }

  /** Searches until `budget` effort is spent, and leaves the best plan found in the tours. */
  run(budget) {
    const { tours, jobs, random } = this;
    this.fill();
    let unplanned = jobs.filter((job) => !job.tour);
    const planned = jobs.length - unplanned.length;
    if (!planned) return;
    const longestRun = Math.min(LONGEST_RUN, Math.ceil(planned / tours.filter((tour) => tour.jobs.length).length));
    let cost = sum(tours, (tour) => tour.cost);
    const meanLegS = Math.max(60, cost / planned - ARRIVAL_COST_S);
    let best = { cost, jobs: tours.map((tour) => tour.jobs) };

    for (this.effort = 0; this.effort < budget; this.before.clear()) {
      const progress = this.effort / budget;
      const round = this.ruin(unplanned, longestRun);
      this.recreate([...round.removed, ...round.newcomers]);
      this.effort += 200;

      let [addedCost, addedWorkS, isLate] = [0, 0, false];
      this.before.forEach((before, tour) => {
        addedCost += tour.cost - before.cost;
        addedWorkS += tour.workS - before.workS;
        // Legs are rounded, so even taking a stop out can cost a second.
        if (tour.slackS[0] < 0) isLate = true;
      });
      const gain = Search.gainOf(round);
      const heat = meanLegS * FIRST_HEAT * (LAST_HEAT / FIRST_HEAT) ** progress;
      const added = addedCost + (progress < MAKING_ROOM ? addedWorkS : 0);
      if (isLate || gain < 0 || (gain === 0 && added > -heat * Math.log(random()))) {
        this.undo(round);
        continue;
      }
      cost += addedCost;
      if (round.newcomers.some((job) => job.tour))
        unplanned = [...unplanned, ...round.removed].filter((job) => !job.tour);
      if (gain > 0 || cost < best.cost) best = { cost, jobs: tours.map((tour) => tour.jobs) };
    }

    for (const job of jobs) job.tour = null;
    tours.forEach((tour, index) => {
      tour.jobs = best.jobs[index];
      tour.update();
    });
    this.fill();
  }
}
