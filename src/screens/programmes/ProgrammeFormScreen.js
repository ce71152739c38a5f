import { isRepeatingTask } from '@field-service/rules';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useInput } from '../../hooks/useInput';
import { useProgramme } from '../../hooks/useProgrammes';
import { colours } from '../../theme';
import { describeMoves } from '../../utils/programmes/words';
import AssignmentWarning from '../access/AssignmentWarning';
import AssigneeChooser from '../tasks/AssigneeChooser';
import DurationField from '../tasks/DurationField';
import { useAssigneeName } from '../tasks/useTasks';
import TemplateField from '../templates/TemplateField';
import CoverageFields, { ExcludedField } from './CoverageFields';
import NoProgramme from './NoProgramme';
import ProgrammePreview from './ProgrammePreview';
import { IntervalField, LastDoneField, TimingFields } from './ScheduleFields';
import { usePreview, useProgrammeForm } from './useProgrammeForm';

const TaskFields = ({ control, isEdit, siteIds = [] }) => {
  const assignee = useInput(control, 'assigneeId');
  const chosen = { value: assignee.value, title: useAssigneeName(assignee.value) };
  return (
    <>
      <Text kind="section" role="heading">
        Each task
      </Text>
      {isEdit && <Text kind="secondary">Tasks already made keep their wording, template, assignee and duration.</Text>}
      <Select label="Assignee" options={[chosen]} Picker={AssigneeChooser} {...assignee} />
      <AssignmentWarning userId={assignee.value} siteIds={siteIds} />
      <DurationField {...useInput(control, 'durationMin')} />
      <Field control={control} name="description" label="Description" multiline />
    </>
  );
};

const ProgrammeForm = ({ programme, onBack }) => {
  const { form, draft, save, isSaved } = useProgrammeForm(programme);
  const { control, formState } = form;
  const preview = usePreview(control, programme?.id);
  const choosesSites = !programme || !isRepeatingTask(programme);
  const footer = (
    <>
      <Notice colour={colours.warning}>{programme && preview && describeMoves(preview).join(' ')}</Notice>
      <Notice>{Object.keys(formState.errors).length > 0 && 'A field above needs correcting.'}</Notice>
      <Button title="Save programme" busy={formState.isSubmitting} onPress={save} />
    </>
  );
  return (
    <Page title={programme ? 'Edit programme' : 'New programme'} onBack={onBack} footer={footer}>
      <DraftNotice draft={draft} />
      <TemplateField form={form} task={programme} />
      <Field control={control} name="title" label="Title" />
      {choosesSites && <CoverageFields control={control} />}
      <IntervalField control={control} />
      <LastDoneField control={control} />
      <ProgrammePreview preview={preview} />
      <TimingFields control={control} />
      {choosesSites && <ExcludedField control={control} />}
      <TaskFields control={control} isEdit={Boolean(programme)} siteIds={preview?.siteIds} />
      <DiscardGuard unsaved={formState.isDirty} isSaved={isSaved} onDiscard={draft.discard} />
    </Page>
  );
};

const ProgrammeFormScreen = ({ navigation, route }) => {
  const id = route.params?.id;
  const programme = useProgramme(id);
  if (id && !programme) return <NoProgramme onBack={navigation.goBack} />;
  return <ProgrammeForm key={id} programme={programme} onBack={navigation.goBack} />;
};

export default ProgrammeFormScreen;
