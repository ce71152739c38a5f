import { counted, nextRegionColour } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useChoices, useLocal, useReady } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import Unavailable from '../shared/Unavailable';
import CardList from './CardList';
import EditableCard from './EditableCard';
import RegionDialog from './RegionDialog';

const RegionCard = ({ region, ...actions }) => {
  const count = useLocal(
    ['siteCountOfRegion', region.id],
    ['locations'],
    (records) => records.where('locations', 'regionId', region.id).filter((site) => !site.deleted).length,
  );

  return (
    <EditableCard
      id={region.id}
      name={region.name}
      detail={counted(count, 'site')}
      stripe={region.colour}
      {...actions}
    />
  );
};

const RegionsScreen = ({ navigation }) => {
  const regions = useChoices('regions');
  const ready = useReady();
  const { run } = useOperation();
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const page = { title: 'Regions', onBack: navigation.goBack };
  if (!ready) return <Unavailable {...page} />;

  const add = () => setEditing({ name: '', colour: nextRegionColour(regions.length) });
  const remove = () => {
    setDeleting(null);
    run('region.delete', { id: deleting.id });
  };

  return (
    <Page {...page} fill actions={<Button title="Add region" icon="add" iconOnly onPress={add} />}>
      <CardList
        records={regions}
        cardOf={(region) => (
          <RegionCard region={region} onEdit={() => setEditing(region)} onDelete={() => setDeleting(region)} />
        )}
        empty={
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

export default RegionsScreen;
