import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardGuard from '../../components/DiscardGuard';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Page from '../../components/Page';
import Select from '../../components/Select';
import { useIsLimited } from '../../hooks/useAccess';
import { useChoices, useReady, useRecord } from '../../hooks/useLocal';
import Unavailable, { NO_SITE } from '../shared/Unavailable';
import AddressField from './AddressField';
import OwnFieldInputs from './OwnFieldInputs';
import PinQuestion from './PinQuestion';
import PositionFields from './PositionFields';
import { useSiteForm } from './useSiteForm';

const RegionField = ({ control }) => {
  const { field } = useController({ control, name: 'regionId' });
  const options = [
    ...(useIsLimited() ? [] : [{ value: null, title: 'No region' }]),
    ...useChoices('regions').map(({ id, name }) => ({ value: id, title: name })),
  ];
  return <Select label="Region" options={options} value={field.value} onChange={field.onChange} />;
};

const SiteForm = ({ title, site, onBack }) => {
  const { control, siteFields, draft, point, match, place, lookUp, submit, busy, question, guard } = useSiteForm(site);
  // The map opens among the other sites, so it starts afresh once they have loaded. What was typed stays in the form.
  const ready = useReady();
  return (
    <Page title={title} onBack={onBack} footer={<Button title="Save site" busy={busy} onPress={submit} />}>
      <DraftNotice draft={draft} />
      <Card title="Site">
        <Field control={control} name="name" label="Name" />
        <Field control={control} name="type" label="Type" placeholder="For example, substation" />
        <Field
          control={control}
          name="code"
          label="Code"
          placeholder="Your own reference, if any"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <RegionField control={control} />
      </Card>
      <Card title="Position">
        <AddressField control={control} lookUp={lookUp} onFound={place} />
        <PositionFields key={ready} control={control} siteId={site?.id} point={point} match={match} onPlace={place} />
      </Card>
      <Field control={control} name="notes" label="Notes" placeholder="Access, hazards, contacts" multiline />
      <OwnFieldInputs control={control} siteFields={siteFields} site={site} />
      {question && <PinQuestion {...question} match={match} onFind={lookUp.find} />}
      <DiscardGuard {...guard} />
    </Page>
  );
};

const LocationFormScreen = ({ navigation, route }) => {
  const id = route.params?.id;
  const site = useRecord('locations', id);
  const page = { title: id ? 'Edit site' : 'New site', onBack: navigation.goBack };
  if (id && !site) return <Unavailable {...page} reason={NO_SITE} />;
  return <SiteForm key={id} {...page} site={site} />;
};

export default LocationFormScreen;
