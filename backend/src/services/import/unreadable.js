/** A file that cannot be imported. `extra` is what is known of it, so that the user can choose columns. */
export class Unreadable extends Error {
  constructor(message, extra = {}) {
    super(message);
    this.extra = extra;
  }
}
