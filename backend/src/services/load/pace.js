const TURN_MS = 80;

/**
 * Sizes the batches of long work by the time that the last one took, so that on any machine other writers wait well
 * under a quarter of a second for their turn.
 */
export class Pace {
  constructor(fewest, most) {
    Object.assign(this, { fewest, most, size: fewest });
  }

  /** Notes that a batch of `count`, whose turn began at this `performance.now()`, has just ended. */
  note(count, startedAt) {
    const fitting = Math.floor((count * TURN_MS) / (performance.now() - startedAt));
    this.size = Math.max(this.fewest, Math.min(fitting, 2 * this.size, this.most));
  }
}
