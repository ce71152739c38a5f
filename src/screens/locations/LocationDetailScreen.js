import { byUrgency, Refusal } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Later from '../../components/Later';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useCanAt } from '../../hooks/useAccess';
import { useCan, useLocal, useReady, useRecord, useSiteIndex } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { tell, warn } from '../../services/platform/toast';
import { colours } from '../../theme';
import { Rebooking } from '../defects/NoAccessCard';
import OpenDefects from '../defects/OpenDefects';
import SiteHistory from '../history/SiteHistory';
import SitePhotos from '../photos/SitePhotos';
import SiteCompliance from '../programmes/SiteCompliance';
import FirstSync from '../shared/FirstSync';
import Unavailable, { NO_SITE } from '../shared/Unavailable';
import TaskCard from '../tasks/TaskCard';
import RestoreButton from './RestoreButton';
import SiteActions from './SiteActions';
import SiteFieldValues from './SiteFieldValues';
import SiteRecordDialog from './SiteRecordDialog';
import SiteSummary from './SiteSummary';
import SiteVisits from './SiteVisits';
import SiteWarnings from './SiteWarnings';

const TASKS_PER_PAGE = 20;

const newestFirst = (a, b) => (a.at < b.at) - (a.at > b.at);

const LocationDetailScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const site = useRecord('locations', id);
  // A first sync brings the sites before what is at them.
  const ready = useReady();
  const tasks = [...(useSiteIndex().siteAt(id)?.tasks ?? [])].sort(byUrgency);
  const visits = useLocal(['lastVisitsToSite', id], ['visits'], (records) =>
    records.where('visits', 'locationId', id).sort(newestFirst),
  );
  const mayEdit = useCanAt('location.edit', id);
  const mayDelete = useCan('location.delete');
  const mayExport = useCan('report.export');
  const [exporting, setExporting] = useState(false);
  const { run } = useOperation();
  const [deleting, setDeleting] = useState(false);
  const [tasksShown, setTasksShown] = useState(TASKS_PER_PAGE);
  if (!site) return <Unavailable title="Site" reason={NO_SITE} onBack={navigation.goBack} />;

  const askToDelete = () =>
    tasks.length
      ? warn(new Refusal('location_has_open_tasks', { name: site.name, count: tasks.length }).message)
      : setDeleting(true);
  const remove = async () => {
    setDeleting(false);
    if (!(await run('location.delete', { id }))) return;
    tell(`${site.name} deleted`);
    navigation.goBack();
  };
  const edit = mayEdit && !site.deleted && (
    <Button
      title="Edit site"
      icon="create-outline"
      iconOnly
      look="secondary"
      onPress={() => navigation.navigate('LocationForm', { id })}
    />
  );

  return (
    <Page title={site.name} onBack={navigation.goBack} actions={edit}>
      <SiteWarnings site={site} />
      <OpenDefects key={id} locationId={id} />
      {site.deleted && <Notice colour={colours.warning}>{new Refusal('location_deleted', site).message}</Notice>}
      <SiteSummary site={site} lastVisit={visits.find(({ outcome }) => outcome !== 'no_access')}>
        {site.deleted ? mayDelete && <RestoreButton site={site} /> : <SiteActions site={site} />}
      </SiteSummary>
      {site.notes ? (
        <Card title="Notes">
          <Text selectable>{site.notes}</Text>
        </Card>
      ) : null}
      <Later>
        <Text kind="section" role="heading">
          {ready ? `Open tasks (${tasks.length})` : 'Open tasks are still loading'}
        </Text>
        {tasks.slice(0, tasksShown).map((task) => (
          <TaskCard key={task.id} task={task} />
        ))}
        {!ready && <FirstSync />}
        {ready && !tasks.length && <Text kind="secondary">No open tasks to show here.</Text>}
        {tasks.length > tasksShown && (
          <Button title="Show more tasks" look="link" onPress={() => setTasksShown(tasksShown + TASKS_PER_PAGE)} />
        )}
        <Rebooking field="locationId" id={id} />
        <SiteCompliance site={site} />
        <SiteFieldValues site={site} />
        {(ready || visits.length > 0) && <SiteVisits visits={visits} />}
        <SitePhotos site={site} />
        <SiteHistory site={site} />
        {mayExport && (
          <Button
            title="Site record"
            icon="document-text-outline"
            look="secondary"
            onPress={() => setExporting(true)}
          />
        )}
        {exporting && <SiteRecordDialog site={site} onClose={() => setExporting(false)} />}
        {ready && mayDelete && !site.deleted && (
          <Button title="Delete site" icon="trash-outline" look="danger" onPress={askToDelete} />
        )}
      </Later>
      {deleting && (
        <Confirm
          title={`Delete ${site.name}?`}
          message="It leaves the map and its history stays in reports. An admin can restore it."
          action="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
};

export default LocationDetailScreen;
