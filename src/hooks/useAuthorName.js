import { authorNameOf } from '@field-service/rules';
import { useRecords } from '../stores/records.store';

/** The name of the member, former member or API key that did something. */
export const useAuthorName = (actorId) => useRecords(({ records }) => authorNameOf(records, actorId));
