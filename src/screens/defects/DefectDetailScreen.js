import { isOpenDefect } from '@field-service/rules';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useCanAt } from '../../hooks/useAccess';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useWhere } from '../../hooks/useEvidence';
import { useIsPending, useRecord, useZone } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { defectHistoryOf } from '../../utils/evidence/defects';
import { formatWhen } from '../../utils/format';
import { useReadOnOpening } from '../inbox/useInbox';
import Photos from '../photos/Photos';
import Unavailable from '../shared/Unavailable';
import CloseDefectDialog from './CloseDefectDialog';
import DefectActions from './DefectActions';
import { colourOfDefect, DefectBadges } from './DefectCard';

const ENTRIES_PER_PAGE = 50;

export const NO_DEFECT = {
  icon: 'checkmark-done-outline',
  title: 'This defect is no longer here',
  hint: 'It was closed or withdrawn, or it is at a site that you do not see.',
};

const Entry = ({ entry }) => (
  <View>
    <Text kind="secondary" colour={colours.cream} selectable>
      {`${useAuthorName(entry.actorId)} ${entry.deed}`}
    </Text>
    <Text kind="caption">{formatWhen(entry.at, useZone())}</Text>
  </View>
);

const History = ({ defect }) => {
  const entries = defectHistoryOf(defect, useWhere('history', 'defectId', defect.id));
  const [count, setCount] = useState(ENTRIES_PER_PAGE);
  return (
    <Card title="History">
      {entries.length > count && (
        <Button title="Show earlier" look="link" onPress={() => setCount(count + ENTRIES_PER_PAGE)} />
      )}
      {entries.slice(-count).map((entry) => (
        <Entry key={entry.id} entry={entry} />
      ))}
    </Card>
  );
};

const DefectDetailScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const defect = useRecord('defects', id);
  const site = useRecord('locations', defect?.locationId);
  const task = useRecord('tasks', defect?.fixTaskId);
  const isManager = useCanAt('defect.manage', defect?.locationId);
  const isUnsent = useIsPending(id);
  const [isClosing, setClosing] = useState(false);
  useReadOnOpening(id);
  if (!defect || defect.deleted) return <Unavailable title="Defect" reason={NO_DEFECT} onBack={navigation.goBack} />;

  // The server may yet add a failed check to a defect that this device has not heard of, and this one would then go.
  const isConfirmedOpen = isOpenDefect(defect) && !(isUnsent && defect.checkId && !defect.actedOn);
  const mayManage = isManager && isConfirmedOpen;
  const edit = () => navigation.navigate('DefectForm', { id, locationId: defect.locationId });
  return (
    <Page
      title="Defect"
      onBack={navigation.goBack}
      actions={
        mayManage && <Button title="Edit defect" icon="create-outline" iconOnly look="secondary" onPress={edit} />
      }
      footer={mayManage && <DefectActions defect={defect} onCloseDefect={() => setClosing(true)} />}
    >
      <Card stripe={colourOfDefect(defect)}>
        <DefectBadges defect={defect} />
        <Text kind="section" selectable>
          {defect.text}
        </Text>
        <Photos target={{ defectId: id }} name="the defect" mayAdd={isConfirmedOpen} />
      </Card>
      <Card>
        {site && (
          <MenuRow
            title={site.name}
            icon="location"
            onPress={() => navigation.navigate('LocationDetail', { id: site.id })}
          />
        )}
        {task && (
          <MenuRow
            title={task.title}
            detail="The task to fix it"
            icon="construct-outline"
            onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
          />
        )}
      </Card>
      <History defect={defect} />
      {isClosing && <CloseDefectDialog defect={defect} onClose={() => setClosing(false)} />}
    </Page>
  );
};

export default DefectDetailScreen;
