import { inTimeOrder } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useIsPending, useLocal } from '../../hooks/useLocal';
import { useWords } from '../../hooks/useWords';
import { fetchSiteHistory } from '../../services/api/history';
import { isSiteLine, siteLineOf } from '../../utils/sites/history-lines';
import HistoryLine from './HistoryLine';

const AT_FIRST = 3;
const STEP = 25;

/** What was changed at the site and what it replaced, latest first. Nothing shows for a site that is as it was made. */
const SiteHistory = ({ site }) => {
  const { id, createdAt, createdBy, updatedAt } = site;
  const words = useWords();
  const [shown, setShown] = useState(AT_FIRST);
  const held = useLocal(['site-history', id], ['history'], (records) => records.where('history', 'locationId', id));
  // What a large import changed is not sent to devices.
  const { data: fetched = [], isError } = useQuery({
    queryKey: ['site-history', id, updatedAt],
    queryFn: () => fetchSiteHistory(id),
    enabled: !useIsPending(id) && updatedAt !== createdAt,
  });
  const byId = new Map([...fetched, ...held].filter(isSiteLine).map((entry) => [entry.id, entry]));
  if (!byId.size) return null;
  const creation = createdAt ? [{ id, action: 'created', actorId: createdBy, at: createdAt }] : [];
  const entries = [...creation, ...[...byId.values()].sort(inTimeOrder)].reverse();
  return (
    <Card title="History">
      {entries.slice(0, shown).map((entry) => (
        <HistoryLine
          key={entry.id}
          who={words.person(entry.actorId)}
          when={words.when(entry.at)}
          {...siteLineOf(entry, words)}
        />
      ))}
      {isError && <Text kind="caption">Changes made by a large import are listed only with a connection.</Text>}
      {entries.length > shown && (
        <Button title="Show earlier changes" look="secondary" onPress={() => setShown(shown + STEP)} />
      )}
    </Card>
  );
};

export default SiteHistory;
