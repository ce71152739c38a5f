import { DEFAULT_SPEED_KMH, workspaceChangeSchema } from '@field-service/rules';
import { useController } from 'react-hook-form';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { updateWorkspace } from '../../services/api/workspace';
import { tell } from '../../services/platform/toast';
import { useSession } from '../../stores/session.store';
import { presentZoneName, zoneOptions } from '../../utils/time-zones';
import TravelFields from '../planning/TravelFields';

const DRAFTING = { key: 'workspace', title: 'Workspace name', labels: { name: 'Name' } };

// Hermes cannot list the zones, so on a phone the name is typed.
const ZoneField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  if (!Intl.supportedValuesOf) {
    return (
      <Field
        control={control}
        name="timeZone"
        label="Time zone"
        placeholder="Europe/London"
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  return (
    <Select
      label="Time zone"
      options={zoneOptions([field.value, 'UTC', ...Intl.supportedValuesOf('timeZone')])}
      value={presentZoneName(field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

const WorkspaceScreen = ({ navigation }) => {
  const {
    name,
    timeZone = 'UTC',
    speedKmh = DEFAULT_SPEED_KMH,
    distanceUnit = 'km',
  } = useSession(({ workspace }) => workspace) ?? {};
  const save = async (_, changes) => {
    if (Object.keys(changes).length) await updateWorkspace(changes);
    tell('Workspace saved');
    navigation.goBack();
  };
  const form = useServerForm(workspaceChangeSchema, { name, timeZone, speedKmh, distanceUnit }, save, DRAFTING);
  return (
    <FormPage title="Workspace" action="Save workspace" form={form}>
      <Field control={form.control} name="name" label="Workspace name" />
      <ZoneField control={form.control} />
      <Text kind="secondary">Everyone sees due times and reports in this zone.</Text>
      <TravelFields control={form.control} />
    </FormPage>
  );
};

export default WorkspaceScreen;
