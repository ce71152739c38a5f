import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';

/** The way `to` a defect's fix task, or to the form that makes one. */
export const fixTaskLinkOf = ({ id, locationId, fixTaskId }) =>
  fixTaskId
    ? { title: 'Open task', icon: 'chevron-forward', to: ['TaskDetail', { id: fixTaskId }] }
    : { title: 'Create task', icon: 'add', to: ['TaskForm', { locationId, defectId: id }] };

/** What the desk can do about an open defect. `onCloseDefect` asks for the reason. */
const DefectActions = ({ defect, onCloseDefect }) => {
  const navigation = useNavigation();
  const link = fixTaskLinkOf(defect);
  const action = (title) => ({ title, label: `${title}: ${defect.text}`, style: styles.action });
  return (
    <Row>
      <Button {...action('Close defect')} look="secondary" onPress={onCloseDefect} />
      <Button
        {...action(link.title)}
        look={defect.fixTaskId ? 'secondary' : 'main'}
        onPress={() => navigation.navigate(...link.to)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ action: { flex: 1 } });

export default DefectActions;
