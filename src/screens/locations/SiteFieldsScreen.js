import { counted, SITE_FIELD_KINDS } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useCan, useLocal, useReady } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { useSiteFields } from '../../hooks/useSiteFields';
import { colours } from '../../theme';
import Unavailable from '../shared/Unavailable';
import CardList from './CardList';
import EditableCard from './EditableCard';
import SiteFieldDialog from './SiteFieldDialog';

const countFilled = (records) => {
  const counts = {};
  for (const { fields, deleted } of records.all('locations')) {
    if (!deleted) for (const id in fields) counts[id] = (counts[id] ?? 0) + 1;
  }
  return counts;
};

const SiteFieldsScreen = ({ navigation }) => {
  const fields = useSiteFields();
  const filled = useLocal(['filledSiteFields'], ['locations'], countFilled);
  const mayDelete = useCan('siteField.delete');
  const ready = useReady();
  const { run } = useOperation();
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const page = { title: 'Site fields', onBack: navigation.goBack };
  if (!ready) return <Unavailable {...page} />;

  const sitesWith = ({ id }) => counted(filled[id] ?? 0, 'site');
  const add = () => setEditing({ label: '', kind: 'text', warning: false });
  const remove = () => {
    setDeleting(null);
    run('siteField.delete', { id: deleting.id });
  };
  const cardOf = (field) => (
    <EditableCard
      id={field.id}
      name={field.label}
      detail={[field.warning && 'Warning', SITE_FIELD_KINDS[field.kind], sitesWith(field)].filter(Boolean).join(' · ')}
      stripe={field.warning && colours.warning}
      onEdit={() => setEditing(field)}
      onDelete={mayDelete && (() => setDeleting(field))}
    />
  );
  const empty = (
    <EmptyState
      icon="list-outline"
      title="No site fields yet"
      hint="Record voltage, key number or hazards at each site. An import can add your file’s columns too."
    >
      <Button title="Add your first site field" onPress={add} />
    </EmptyState>
  );

  return (
    <Page {...page} fill actions={<Button title="Add site field" icon="add" iconOnly onPress={add} />}>
      <CardList records={fields} cardOf={cardOf} empty={empty} />
      {editing && <SiteFieldDialog field={editing} onClose={() => setEditing(null)} />}
      {deleting && (
        <Confirm
          title={`Delete ${deleting.label}?`}
          message={`Its values at ${sitesWith(deleting)} are erased. This cannot be undone.`}
          action="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(null)}
        />
      )}
    </Page>
  );
};

export default SiteFieldsScreen;
