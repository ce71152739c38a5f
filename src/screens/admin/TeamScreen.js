import { counted } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useReady } from '../../hooks/useLocal';
import { surfaces } from '../../theme';
import { ROLE_LABELS } from '../../utils/format';
import AdminPage from './AdminPage';
import InvitesCard from './InvitesCard';
import { useTeam } from './useTeam';

const MemberRow = ({ member: { name, role, openTasks }, onPress }) => {
  const standing = `${ROLE_LABELS[role]} · ${counted(openTasks, 'open task')}`;
  return (
    <Touch label={name} accessibilityHint={standing} style={surfaces.row} onPress={onPress}>
      <Icon name="person-circle" size={36} />
      <View style={styles.words}>
        <Text kind="strong">{name}</Text>
        <Text kind="secondary">{standing}</Text>
      </View>
      <Icon name="chevron-forward" />
    </Touch>
  );
};

const TeamScreen = ({ navigation }) => {
  const team = useTeam();
  const ready = useReady();
  return (
    <AdminPage title="Team">
      <InvitesCard />
      {ready ? (
        <Card title={counted(team.length, 'member')}>
          {team.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={() => navigation.navigate('Member', { id: member.id })}
            />
          ))}
        </Card>
      ) : (
        <Skeleton />
      )}
    </AdminPage>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });

export default TeamScreen;
