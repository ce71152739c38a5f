import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import DiscardGuard from '../../components/DiscardGuard';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useRecord } from '../../hooks/useLocal';
import { withCheckAt } from '../../utils/evidence/template-checks';
import Unavailable from '../shared/Unavailable';
import CheckDialog from './CheckDialog';
import CheckRows from './CheckRows';
import { useTemplateForm } from './useTemplateForm';

const NO_TEMPLATE = { icon: 'list-outline', title: 'This template is no longer here', hint: 'It was deleted.' };

const TemplateForm = ({ template, onBack }) => {
  const { form, draft, setChecks, addLines, isSaved, save, remove } = useTemplateForm(template);
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const checks = useWatch({ control, name: 'checks' });
  const [openedId, setOpenedId] = useState(null);
  const [isDeleting, setDeleting] = useState(false);
  const place = checks.findIndex(({ id }) => id === openedId);

  const header = (
    <>
      <DraftNotice draft={draft} />
      <Field control={control} name="title" label="Title" />
      <Field control={control} name="description" label="Description" multiline />
      <Field control={control} name="durationMin" label="Duration in minutes" keyboardType="number-pad" />
      <View>
        <Text kind="section" role="heading">{`Checks (${checks.length})`}</Text>
        {checks.length > 0 && (
          <Text kind="secondary">Open a check to ask for a number, a choice, text or a photo.</Text>
        )}
        {template && <Text kind="secondary">Changes reach the open tasks that have no answers yet.</Text>}
      </View>
    </>
  );
  const adder = (
    <>
      <Field
        control={control}
        name="newChecks"
        label="New checks, one a line"
        placeholder="Type them, or paste a list"
        multiline
      />
      <Button title="Add checks" icon="add" look="secondary" onPress={addLines} />
    </>
  );
  const footer = (
    <>
      <Notice>{errors.checks && 'A check in the list needs correcting.'}</Notice>
      <Button title="Save template" busy={isSubmitting} onPress={save} />
    </>
  );
  const deleter = template && (
    <Button title="Delete template" icon="trash-outline" iconOnly look="secondary" onPress={() => setDeleting(true)} />
  );

  return (
    <Page fill title={template ? 'Edit template' : 'New template'} onBack={onBack} actions={deleter} footer={footer}>
      <CheckRows
        {...{ checks, header }}
        footer={adder}
        errors={errors.checks}
        onChange={setChecks}
        onOpen={setOpenedId}
      />
      {place >= 0 && (
        <CheckDialog
          check={checks[place]}
          place={place}
          count={checks.length}
          onSave={(check, newPlace) => setChecks(withCheckAt(checks, check, newPlace))}
          onRemove={() => setChecks(checks.filter(({ id }) => id !== openedId))}
          onClose={() => setOpenedId(null)}
        />
      )}
      {isDeleting && (
        <Confirm
          title={`Delete ${template.title}?`}
          message="No new task can use it. The tasks that have it keep their checks and answers."
          action="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
      <DiscardGuard unsaved={isDirty} isSaved={isSaved} onDiscard={draft.discard} />
    </Page>
  );
};

const TemplateFormScreen = ({ navigation, route }) => {
  const id = route.params?.id;
  const template = useRecord('templates', id);
  if (id && (!template || template.deleted)) {
    return <Unavailable title="Template" reason={NO_TEMPLATE} onBack={navigation.goBack} />;
  }
  return <TemplateForm key={id} template={template} onBack={navigation.goBack} />;
};

export default TemplateFormScreen;
