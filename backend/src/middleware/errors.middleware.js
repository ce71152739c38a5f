import { Refusal } from '@field-service/rules';

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return new Refusal('body_too_large', { bytes: error.limit });
  if (error.status >= 400 && error.status < 500)
    return new Refusal('invalid', { message: 'The request could not be read.' });
  console.error(error.stack);
  return new Refusal(/^Mongo(ose)?(Network|ServerSelection)/.test(error.name) ? 'unavailable' : 'server_error');
};

/** Turns a failure into `{error}`, with anything in the refusal's `extra` beside it. */
export const answerFailure = (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = asRefusal(error);
  res.status(refusal.status).json({ error: refusal, ...refusal.extra });
};
