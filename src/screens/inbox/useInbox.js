import { nowInstant } from '@field-service/rules';
import { useEffect } from 'react';
import { useLocal } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { inboxRowsOf } from '../../utils/inbox';
import { markRead } from './open-alert';

export const useInboxRows = () => useLocal(['inbox'], ['inbox'], (records) => inboxRowsOf(records, nowInstant()));

export const useUnreadCount = () => useInboxRows().filter(({ isRead }) => !isRead).length;

/** Opening a record reads the Inbox entries that are about it alone. */
export const useReadOnOpening = (recordId) =>
  useEffect(() => {
    const isAboutIt = ({ count, notices }) => count === 1 && notices?.[0].id === recordId;
    const entries = useRecords.getState().records.all('inbox').filter(isAboutIt);
    markRead(entries.map(({ id }) => id));
  }, [recordId]);
