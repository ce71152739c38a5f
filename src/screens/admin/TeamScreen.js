import { counted } from '@field-service/rules';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import { useReady } from '../../hooks/useLocal';
import NotJoinedCard from '../invites/NotJoinedCard';
import FirstSync from '../shared/FirstSync';
import { useAssignees } from '../tasks/useTasks';
import AdminPage from './AdminPage';
import InvitesCard from './InvitesCard';
import { standingOf, useTeam } from './useTeam';

const TeamScreen = ({ navigation }) => {
  const team = useTeam();
  const distinctNames = new Map(useAssignees().map(({ userId, name }) => [userId, name]));
  const ready = useReady();
  return (
    <AdminPage title="Team">
      <InvitesCard />
      <NotJoinedCard />
      {ready ? (
        <Card title={counted(team.length, 'member')}>
          {team.map((member) => (
            <MenuRow
              key={member.id}
              title={distinctNames.get(member.userId)}
              detail={standingOf(member)}
              onPress={() => navigation.navigate('Member', { id: member.id })}
            >
              <Avatar name={member.name} />
            </MenuRow>
          ))}
        </Card>
      ) : (
        <FirstSync />
      )}
    </AdminPage>
  );
};

export default TeamScreen;
