import { ROLE_LABELS } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Failure from '../../components/Failure';
import Page from '../../components/Page';
import Skeleton from '../../components/Skeleton';
import { previewInvite } from '../../services/api/invites';
import { browser } from '../../services/platform/browser';
import { chooseServer, signOut } from '../../services/session/session';
import { closeInvite, useArrival } from '../../stores/arrival.store';
import { useSession } from '../../stores/session.store';
import { appLinkOf } from '../../utils/invites';
import JoinForm from './JoinForm';

// Nothing is sent to a server that a link names until the user has agreed to it.
const ServerQuestion = ({ server, current }) => {
  const agree = async () => {
    if (useSession.getState().token) await signOut();
    await chooseServer(server);
  };
  const change = current ? `The app now uses ${current}. ` : '';
  return (
    <EmptyState
      icon="server-outline"
      title={`Connect to ${server}?`}
      hint={`${change}Go on only if this is your organisation’s server.`}
    >
      <Button title="Use this server" onPress={agree} />
      <Button title="Cancel" look="link" onPress={closeInvite} />
    </EmptyState>
  );
};

const Invitation = ({ server, code }) => {
  // Not a query: signing in empties their cache, and the form has to outlive that.
  const { mutate: load, data: invite, error } = useMutation({ mutationFn: () => previewInvite(code) });
  useEffect(() => load(), [load]);
  if (error?.code === 'code_invalid') {
    const hint =
      'An invite works once, for up to 7 days. If you have joined with it, sign in. Otherwise ask your admin for a new one.';
    return (
      <EmptyState icon="key-outline" title={error.message} hint={hint}>
        <Button title="Go on without it" onPress={closeInvite} />
      </EmptyState>
    );
  }
  return (
    <>
      {invite ? (
        <>
          <EmptyState
            icon="people"
            title={`Join ${invite.workspaceName}`}
            titleKind="title"
            hint={`Your role: ${ROLE_LABELS[invite.role]}`}
          />
          <JoinForm invite={invite} />
        </>
      ) : (
        <EmptyState icon="people" title="Your invite" titleKind="title" />
      )}
      {!invite && !error && <Skeleton rows={3} />}
      <Failure error={error} onRetry={load} />
      {browser?.phone && (
        <Button
          title="I have the native app: open it"
          look="link"
          onPress={() => Linking.openURL(appLinkOf({ server, code }), '_self')}
        />
      )}
      <Button title="Not now" look="link" onPress={closeInvite} />
    </>
  );
};

/** Where an invite's link leads. */
const JoinScreen = () => {
  const { invite } = useArrival();
  const current = useSession(({ serverUrl }) => serverUrl);
  if (!invite) return null;
  return (
    <Page narrow>
      {invite.server === current ? (
        <Invitation key={invite.code} {...invite} />
      ) : (
        <ServerQuestion server={invite.server} current={current} />
      )}
    </Page>
  );
};

export default JoinScreen;
