/**
 * How each topic of the Inbox is shown:
 * - `icon`, and `one(values, words)`, which gives a notice's `{title, body}`. `values.by` is the actor's name, and
 *   `words` has `when(instant)`, `day(day)`, `person(userId)` and `fields(names)`;
 * - `many(count)`, the title of several notices that came together;
 * - `isOwnWork`, if its records are among the reader's open tasks, so that several of them open that list;
 * - `needs`, if the reader must have that permission for all records, and still have it when they read;
 * - `reachesActor`, if people are told even of what they did themselves.
 */
export const TOPICS = {};

export const declareTopics = (topics) => {
  for (const name in topics) {
    if (TOPICS[name]) throw new Error(`The topic ${name} is declared twice.`);
    TOPICS[name] = topics[name];
  }
};
