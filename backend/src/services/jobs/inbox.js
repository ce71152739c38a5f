import { horizonOf, nowInstant } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';

/** Devices drop these entries by themselves, so the feed need not say that they have gone. */
export const dropOldInboxEntries = () =>
  RECORDS.inbox.collection.deleteMany({ at: { $lt: horizonOf('inbox', nowInstant()) } });
