import { counted } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Failure from '../../components/Failure';
import Skeleton from '../../components/Skeleton';
import { API_KEYS_QUERY } from '../../services/api/api-keys';
import { byName } from '../../utils/format';
import AdminPage from '../admin/AdminPage';
import IssuedKeyCard from './IssuedKeyCard';
import KeyRow from './KeyRow';
import NewKeyCard from './NewKeyCard';

const ApiKeysScreen = () => {
  const { data: keys, error, isPending, refetch } = useQuery(API_KEYS_QUERY);
  // The secret lives only here, never in a store or a draft.
  const [issued, setIssued] = useState(null);
  const forget = (id) => setIssued((shown) => (shown?.id === id ? null : shown));
  return (
    <AdminPage title="API keys">
      {issued ? <IssuedKeyCard issued={issued} onDone={() => setIssued(null)} /> : <NewKeyCard onIssued={setIssued} />}
      {isPending && <Skeleton />}
      <Failure error={error} onRetry={refetch} />
      {keys?.length === 0 && (
        <EmptyState icon="key-outline" title="No keys" hint="Only people who sign in can reach this workspace." />
      )}
      {keys?.length > 0 && (
        <Card title={counted(keys.length, 'key')}>
          {[...keys].sort(byName).map((apiKey) => (
            <KeyRow key={apiKey.id} apiKey={apiKey} onRevoked={forget} />
          ))}
        </Card>
      )}
    </AdminPage>
  );
};

export default ApiKeysScreen;
