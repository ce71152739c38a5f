import { ROLE_LABELS } from '@field-service/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Failure from '../../components/Failure';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useChoices, useZone } from '../../hooks/useLocal';
import { createInvite, fetchInvites, revokeInvite } from '../../services/api/invites';
import { useSession } from '../../stores/session.store';
import { formatWhen } from '../../utils/format';
import CodeRow from './CodeRow';
import RolePicker from './RolePicker';

const InvitesCard = () => {
  const zone = useZone();
  const server = useSession(({ serverUrl }) => serverUrl);
  const [role, setRole] = useState('viewer');
  // Someone joining uses up a code, so the list is read again when the headcount changes.
  const headcount = useChoices('members').length;
  const invites = useQuery({
    queryKey: ['invites', headcount],
    queryFn: fetchInvites,
  });
  const change = useMutation({ mutationFn: (call) => call(), onSettled: () => invites.refetch() });

  return (
    <Card title="Invite someone">
      <RolePicker label="Their role" value={role} onChange={setRole} />
      <Button
        title="Create invite code"
        busy={change.isPending}
        onPress={() => change.mutate(() => createInvite({ role }))}
      />
      <Notice>{!invites.error && change.error?.message}</Notice>
      <Failure error={invites.error} onRetry={invites.refetch} />
      {invites.isPending && <Skeleton rows={1} />}
      {invites.data?.length === 0 && <Text kind="secondary">No unused codes. Each works once, for 7 days.</Text>}
      {invites.data?.map(({ code, role: granted, expiresAt }) => (
        <CodeRow
          key={code}
          code={code}
          testID="invite-code"
          detail={`${ROLE_LABELS[granted]} · until ${formatWhen(expiresAt, zone)}`}
          message={`Create an account in Field Service at ${server}, then join our workspace with the code ${code}.`}
        >
          <Button
            title={`Revoke ${code}`}
            icon="trash-outline"
            iconOnly
            look="danger"
            disabled={change.isPending}
            onPress={() => change.mutate(() => revokeInvite(code))}
          />
        </CodeRow>
      ))}
    </Card>
  );
};

export default InvitesCard;
