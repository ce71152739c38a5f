import { Refusal } from '@field-service/rules';
import { interruption, lacksPrimary, outages } from '../database/availability.js';
import { isDiskFull } from '../database/disk-space.js';

const CONNECTION_FAILURE = /^(Mongo(ose)?(Network|ServerSelection)|(Mongo)?PoolCleared)/;

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return new Refusal('body_too_large', { bytes: error.limit });
  if (error.status >= 400 && error.status < 500)
    return new Refusal('invalid', { message: 'The request could not be read.' });
  if (isDiskFull(error)) return new Refusal('database_full');
  if (interruption()) return new Refusal(interruption());
  if (lacksPrimary() || CONNECTION_FAILURE.test(error.name)) return new Refusal('unavailable');
  console.error(error.stack);
  return new Refusal('server_error');
};

const refuse = (res, refusal) => {
  const { status, values, extra } = refusal;
  if (status === 429) res.set('Retry-After', values.seconds ?? 60 * values.minutes);
  res.status(status).json({ error: refusal, ...extra });
};

/** Turns a failure into `{error}`, with anything in the refusal's `extra` beside it. */
export const answerFailure = (error, req, res, next) => {
  // The handler of a request that an outage has answered fails when it, too, tries to answer.
  if (res.locals.isAbandoned) return;
  // Work that stopped because its caller left has nobody to answer.
  if (res.closed && error.name === 'AbortError') return;
  if (res.headersSent) return next(error);
  refuse(res, asRefusal(error));
};

const unanswered = new Set();

// The driver would keep these waiting, and retrying, for up to two minutes.
outages.on('down', () => {
  for (const res of unanswered) {
    if (res.headersSent) continue;
    res.locals.isAbandoned = true;
    refuse(res, new Refusal(interruption()));
  }
});

/** Answers 503 at once while the database is down or being restored, also to requests that are waiting for it. */
export const whileAvailable = (req, res, next) => {
  if (interruption()) throw new Refusal(interruption());
  unanswered.add(res);
  res.on('close', () => unanswered.delete(res));
  next();
};
