import { counted, nextRegionColour } from '@field-service/rules';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCan, useChoices, useLocal, useReady } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { space, surfaces } from '../../theme';
import PendingBadge from '../shared/PendingBadge';
import Unavailable, { NOT_ALLOWED } from '../shared/Unavailable';
import RegionDialog from './RegionDialog';

const RegionCard = ({ region, onEdit, onDelete }) => {
  const count = useLocal(
    ['siteCountOfRegion', region.id],
    ['locations'],
    (records) => records.where('locations', 'regionId', region.id).filter((site) => !site.deleted).length,
  );

  return (
    <Card stripe={region.colour}>
      <Row>
        <View style={styles.words}>
          <Text kind="strong">{region.name}</Text>
          <Text kind="secondary">{counted(count, 'site')}</Text>
          <PendingBadge id={region.id} />
        </View>
        <Button
          title={`Edit ${region.name}`}
          icon="create-outline"
          iconOnly
          look="secondary"
          onPress={() => onEdit(region)}
        />
        <Button
          title={`Delete ${region.name}`}
          icon="trash-outline"
          iconOnly
          look="danger"
          onPress={() => onDelete(region)}
        />
      </Row>
    </Card>
  );
};

const RegionsScreen = ({ navigation }) => {
  const regions = useChoices('regions');
  const mayManage = useCan('region.manage');
  const ready = useReady();
  const { run } = useOperation();
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const page = { title: 'Regions', onBack: navigation.goBack };
  if (!mayManage || !ready) return <Unavailable {...page} reason={NOT_ALLOWED} />;

  const add = () => setEditing({ name: '', colour: nextRegionColour(regions.length) });
  const remove = () => {
    setDeleting(null);
    run('region.delete', { id: deleting.id });
  };

  return (
    <Page {...page} fill actions={<Button title="Add region" icon="add" iconOnly onPress={add} />}>
      <FlatList
        data={regions}
        renderItem={({ item }) => <RegionCard region={item} onEdit={setEditing} onDelete={setDeleting} />}
        contentContainerStyle={surfaces.list}
        ListEmptyComponent={
          <EmptyState
            icon="layers-outline"
            title="No regions yet"
            hint="Regions group sites on the map and in reports."
          >
            <Button title="Add your first region" onPress={add} />
          </EmptyState>
        }
      />
      {editing && <RegionDialog region={editing} onClose={() => setEditing(null)} />}
      {deleting && (
        <Confirm
          title={`Delete ${deleting.name}?`}
          message='Its sites are kept and move to "No region".'
          action="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(null)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, alignItems: 'flex-start', gap: space.tight },
});

export default RegionsScreen;
