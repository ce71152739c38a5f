import { can, mayBeLimited } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Fact from '../../components/Fact';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import Person from '../../components/Person';
import Text from '../../components/Text';
import { useZone } from '../../hooks/useLocal';
import { issueResetCode, updateMember } from '../../services/api/team';
import { tell } from '../../services/platform/toast';
import { formatWhen } from '../../utils/format';
import LimitsCard from '../access/LimitsCard';
import AdminPage from './AdminPage';
import CodeRow from './CodeRow';
import RemovalCard from './RemovalCard';
import RolePicker from './RolePicker';
import { standingOf, useTeam } from './useTeam';

const RoleCard = ({ member }) => {
  const [role, setRole] = useState(member.role);
  const save = useMutation({
    mutationFn: () => updateMember(member.id, { role }),
    onSuccess: () => tell('Role changed'),
  });
  return (
    <Card title="Role">
      <RolePicker label="What they may do" value={role} onChange={setRole} />
      <Notice>{save.error?.message}</Notice>
      <Button
        title="Change role"
        look={role === member.role ? 'secondary' : 'main'}
        disabled={role === member.role}
        busy={save.isPending}
        onPress={() => save.mutate()}
      />
    </Card>
  );
};

const ResetCard = ({ member }) => {
  const zone = useZone();
  const issue = useMutation({ mutationFn: () => issueResetCode(member.id) });
  const code = issue.data?.code.match(/.{4}/g).join('-');
  return (
    <Card title="Forgotten password">
      <Text kind="secondary">A reset code works once, for an hour. They will see that you issued it.</Text>
      {code && (
        <CodeRow
          code={code}
          testID="reset-code"
          detail={`Until ${formatWhen(issue.data.expiresAt, zone)}`}
          message={`Your Field Service password reset code is ${code}. It works once, for an hour.`}
        />
      )}
      <Notice>{issue.error?.message}</Notice>
      <Button title="Create reset code" look="secondary" busy={issue.isPending} onPress={() => issue.mutate()} />
    </Card>
  );
};

const MemberScreen = ({ navigation, route }) => {
  const team = useTeam();
  const member = team.find(({ id }) => id === route.params.id);
  if (!member) {
    return (
      <AdminPage title="Member">
        <EmptyState icon="person-outline" title="No longer a member" hint="A new invite code lets them join again." />
      </AdminPage>
    );
  }
  return (
    <AdminPage title="Member">
      <Card>
        <Person name={member.name} detail={standingOf(member)} />
        <Fact icon="mail-outline" kind="body" selectable>
          {member.email}
        </Fact>
        {member.phone ? (
          <Fact icon="call-outline" kind="body" selectable>
            {member.phone}
          </Fact>
        ) : null}
        <MenuRow
          title="Working hours and base"
          icon="time-outline"
          onPress={() => navigation.navigate('Workday', { id: member.id })}
        />
      </Card>
      <RoleCard key={member.role} member={member} />
      {mayBeLimited(member.role) && <LimitsCard member={member} />}
      {!can(member, 'team.manage') && <ResetCard key={`reset ${member.role}`} member={member} />}
      <RemovalCard member={member} others={team.filter((other) => other !== member)} onRemoved={navigation.goBack} />
    </AdminPage>
  );
};

export default MemberScreen;
