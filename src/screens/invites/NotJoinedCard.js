import { counted, MOST_INVITES_AT_ONCE } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Failure from '../../components/Failure';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { shareInviteSheet } from '../../services/api/invites';
import { useSession } from '../../stores/session.store';
import { colours } from '../../theme';
import { isOwnMachine } from '../../utils/invites';
import InviteRow from './InviteRow';
import { isExpired, refreshInvites, useInvites } from './useInvites';

const [FIRST_ROWS, MORE_ROWS] = [5, 50];

const NotJoinedCard = () => {
  const server = useSession(({ serverUrl }) => serverUrl);
  const { data: invites = [], error, isPending, refetch } = useInvites();
  const [shown, setShown] = useState(FIRST_ROWS);
  const change = useMutation({ mutationFn: (call) => call(), onSettled: refreshInvites });
  const printable = invites.filter((invite) => !isExpired(invite)).slice(0, MOST_INVITES_AT_ONCE);
  const print = useMutation({
    mutationFn: () => shareInviteSheet({ server, codes: printable.map(({ code }) => code) }),
  });
  if (isPending) return <Skeleton rows={1} />;
  if (!invites.length) return <Failure error={error} onRetry={refetch} />;
  return (
    <Card title={`${invites.length} not joined yet`}>
      {isOwnMachine(server) && (
        <Text kind="secondary" colour={colours.warning}>
          {`Links made here lead to ${server}, which other devices cannot open. To invite them, open the app at the address that they use.`}
        </Text>
      )}
      {printable.length > 0 && (
        <Button
          title={`Print ${counted(printable.length, 'QR code')}`}
          icon="print-outline"
          look="secondary"
          busy={print.isPending}
          onPress={() => print.mutate()}
        />
      )}
      <Notice>{!error && (change.error ?? print.error)?.message}</Notice>
      <Failure error={error} onRetry={refetch} />
      {invites.slice(0, shown).map((invite) => (
        <InviteRow key={invite.code} invite={invite} change={change} />
      ))}
      {invites.length > shown && (
        <Button title="Show more invites" look="link" onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </Card>
  );
};

export default NotJoinedCard;
