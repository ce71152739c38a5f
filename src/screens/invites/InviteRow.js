import { inviteLink, ROLE_LABELS, termsOf } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLimitPhrases } from '../../hooks/useAccess';
import { useZone } from '../../hooks/useLocal';
import { createInvite, revokeInvite } from '../../services/api/invites';
import { useSession } from '../../stores/session.store';
import { colours, space } from '../../theme';
import { formatWhen } from '../../utils/format';
import { share } from '../admin/CodeRow';
import InviteDialog from './InviteDialog';
import { isExpired } from './useInvites';

const shareInvite = (code) => {
  const { serverUrl: server, workspace } = useSession.getState();
  return share(`Join ${workspace.name} in Field Service: ${inviteLink({ server, code })}`);
};

const renew = async (invite) => {
  await createInvite({ ...termsOf(invite), name: invite.name, email: invite.email });
  await revokeInvite(invite.code);
};

/** One unused invite. `change` is the mutation that makes a call and then reads the list again. */
const InviteRow = ({ invite, change }) => {
  const { code, name, email, role, expiresAt } = invite;
  const [isShown, setShown] = useState(false);
  const hasRunOut = isExpired(invite);
  const terms = [ROLE_LABELS[role], ...useLimitPhrases()(invite)].join(', ');
  const detail = `${terms} · ${hasRunOut ? 'expired' : 'until'} ${formatWhen(expiresAt, useZone())}`;
  const button = (verb, icon, onPress, look = 'secondary') => (
    <Button
      title={`${verb} ${name ? `the invite for ${name}` : code}`}
      icon={icon}
      iconOnly
      look={look}
      disabled={change.isPending}
      onPress={onPress}
    />
  );
  return (
    <Row style={styles.row}>
      <View style={styles.words}>
        {name ? <Text kind="strong">{name}</Text> : null}
        {email ? <Text kind="caption">{email}</Text> : null}
        {!hasRunOut && (
          <Text kind={name ? 'secondary' : 'title'} selectable testID="invite-code">
            {code}
          </Text>
        )}
        <Text kind="caption" colour={hasRunOut ? colours.warning : undefined}>
          {detail}
        </Text>
      </View>
      {hasRunOut && button('Renew', 'refresh', () => change.mutate(() => renew(invite)))}
      {!hasRunOut && button('Show', 'qr-code-outline', () => setShown(true))}
      {!hasRunOut && button('Share', 'share-outline', () => shareInvite(code))}
      {button('Revoke', 'trash-outline', () => change.mutate(() => revokeInvite(code)), 'danger')}
      {isShown && <InviteDialog invite={invite} detail={detail} onClose={() => setShown(false)} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { gap: space.tight, paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colours.edge },
  words: { flex: 1 },
});

export default InviteRow;
