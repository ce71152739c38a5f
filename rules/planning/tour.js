// Each arrival at a site counts as this much travel, so that the tasks of one site go together. No clock counts it.
export const ARRIVAL_COST_S = 1800;

/** One person's day while it is being planned: `jobs` in order, with the times that say where another fits. */
export class Tour {
  constructor({ start, base, fromS, toS }, legs) {
    Object.assign(this, { start, base, fromS, toS, legs, jobs: [] });
    // For each gap, before a job or before going home: when the last place is left, and how much delay the rest bears.
    this.leaveS = [];
    this.slackS = [];
    this.update();
  }

  /** Works out the times again, after `jobs` has changed. */
  update() {
    const { jobs, legs, leaveS, slackS } = this;
    let [place, clock, travelS, workS, arrivals, firsts] = [this.start, this.fromS, 0, 0, 0, 0];
    leaveS[0] = clock;
    for (let index = 0; index < jobs.length; index += 1) {
      const job = jobs[index];
      const legS = legs[place][job.place];
      if (job.place !== place) arrivals += 1;
      if (job.goesFirst) firsts += 1;
      travelS += legS;
      workS += job.durationS;
      clock += legS + job.durationS;
      leaveS[index + 1] = clock;
      place = job.place;
      job.tour = this;
    }
    const homeS = legs[place][this.base];
    this.spareS = this.toS - clock - homeS;
    slackS[jobs.length] = this.spareS;
    for (let index = jobs.length - 1; index >= 0; index -= 1) {
      slackS[index] = Math.min(slackS[index + 1], jobs[index].dueS - leaveS[index + 1]);
    }
    this.firsts = firsts;
    this.workS = workS;
    this.cost = travelS + homeS + arrivals * ARRIVAL_COST_S;
  }

  /** Notes in `best` this tour's cheapest gap for the job, if it beats `best.cost`. The gap `skipped` is passed over. */
  offer(job, best, skipped) {
    const { jobs, legs, start, base, leaveS, slackS } = this;
    const { place, durationS, dueS } = job;
    const fromJob = legs[place];
    const lastGap = job.goesFirst ? this.firsts : jobs.length;
    let gap = job.goesFirst ? 0 : this.firsts;
    let previous = gap ? jobs[gap - 1].place : start;
    for (; gap <= lastGap && leaveS[gap] + durationS <= dueS; gap += 1) {
      const next = gap < jobs.length ? jobs[gap].place : base;
      const detourS = fromJob[previous] + fromJob[next] - legs[previous][next];
      const fits = detourS + durationS <= slackS[gap] && leaveS[gap] + fromJob[previous] + durationS <= dueS;
      if (fits && gap !== skipped) {
        const splitsSite = previous === next && jobs.length > 0;
        const arrivals = place === previous || place === next ? 0 : 1 + splitsSite;
        const cost = detourS + arrivals * ARRIVAL_COST_S;
        if (cost < best.cost) {
          best.cost = cost;
          best.tour = this;
          best.gap = gap;
        }
      }
      previous = next;
    }
  }
}
