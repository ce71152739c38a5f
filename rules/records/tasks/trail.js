import { historyOf, isHandOver } from './overtaken.js';
import { STATUS_MOVES } from './status.js';

/** What history calls a start or a pause that has no bearing on the task's status, because other work overtook it. */
export const SUPERSEDED = { started: 'start_superseded', paused: 'pause_superseded' };

export const isStart = ({ action }) => action === 'started' || action === SUPERSEDED.started;

const bearsOnStatus = (entry) => isHandOver(entry) || STATUS_MOVES.some(({ action }) => action === entry.action);

/**
 * How a change of status stands to the task's `history`: which changes of status or hands were `unseen` by the actor,
 * and which of those came `later`. The operation is dated after all the others.
 */
export const readTrail = (task, from, overtaking, decision) => {
  const { actor, seenAt, at, now } = decision;
  // Nearly every change follows on from the task as it stands, and then the server need not load any history.
  const followsOn = (from ?? task.status) === task.status && task.updatedAt <= at;
  if (!overtaking && (decision.isFresh || (from && followsOn))) return { history: [], unseen: [], later: [] };

  const isFromOtherDevice = (entry) => Boolean(seenAt) && entry.at > at && entry.receivedAt !== now;
  const isUnseen = (entry) =>
    entry.actorId === actor.userId
      ? decision.isUnseen(entry.receivedAt) && isFromOtherDevice(entry)
      : decision.isUnseen(entry.receivedAt) || entry.at >= overtaking?.at;
  const history = historyOf(task, decision);
  const unseen = [];
  for (const entry of history.filter(bearsOnStatus)) {
    if (isUnseen(entry)) unseen.push(entry);
    else decision.dateNoEarlierThan(entry.at);
  }
  return { history, unseen, later: unseen.filter((entry) => entry.at > decision.at) };
};
