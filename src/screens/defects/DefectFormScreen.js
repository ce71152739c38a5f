import { DEFAULT_SEVERITY, defectSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import DraftNotice from '../../components/DraftNotice';
import Fact from '../../components/Fact';
import Field from '../../components/Field';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useDraft } from '../../hooks/useDraft';
import { useCan, useRecord } from '../../hooks/useLocal';
import { editOf, useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import PhotosField, { attachPhotos, discardPhotos } from '../photos/PhotosField';
import Unavailable, { NO_SITE, NOT_ALLOWED } from '../shared/Unavailable';
import { NO_DEFECT } from './DefectDetailScreen';
import SeverityField, { SEEN_BY_ALL } from './SeverityField';

const resolver = zodResolver(defectSchema.omit({ locationId: true }));

const DefectForm = ({ title, site, defect, navigation }) => {
  const { run, runMany } = useOperation();
  const [opened] = useState(defect);
  const isSaved = useRef(false);
  const { text = '', severity: firstSeverity = DEFAULT_SEVERITY } = opened ?? {};
  const form = useForm({ resolver, defaultValues: { text, severity: firstSeverity, photoIds: [] } });
  const { field: severity } = useController({ control: form.control, name: 'severity' });
  const { isDirty, isSubmitting } = form.formState;
  const key = `defect:${defect?.id ?? `new:${site.id}`}`;
  const draft = useDraft(form, { key, title: `Defect at ${site.name}`, labels: { text: 'What is wrong' } });

  const report = async (values) => {
    const created = await run('defect.create', { ...values, locationId: site.id });
    if (created && (await attachPhotos(runMany, form.getValues('photoIds'), { defectId: created.id }))) {
      tell('Defect saved');
    }
    return created;
  };
  const save = async (values) => {
    if (isSaved.current || !(await (opened ? run('defect.update', ...editOf(opened, values)) : report(values)))) return;
    isSaved.current = true;
    draft.discard();
    navigation.goBack();
  };
  const discard = () => {
    discardPhotos(form.getValues('photoIds'));
    draft.discard();
  };

  return (
    <Page
      title={title}
      onBack={navigation.goBack}
      footer={<Button title="Save defect" busy={isSubmitting} onPress={() => form.handleSubmit(save)()} />}
    >
      <DraftNotice draft={draft} />
      <Text kind="section">{site.name}</Text>
      <Field control={form.control} name="text" label="What is wrong" multiline />
      <SeverityField value={severity.value} onChange={severity.onChange} />
      {!defect && <PhotosField form={form} draftKey={key} name="the defect" />}
      <Fact icon="people-outline">{SEEN_BY_ALL}</Fact>
      <DiscardGuard unsaved={isDirty} isSaved={() => isSaved.current} onDiscard={discard} />
    </Page>
  );
};

/** Reports a defect at the site `locationId`, or with an `id` edits one. */
const DefectFormScreen = ({ navigation, route }) => {
  const { id, locationId } = route.params;
  const site = useRecord('locations', locationId);
  const defect = useRecord('defects', id);
  const mayEdit = useCan('defect.manage');
  const title = id ? 'Edit defect' : 'Report a defect';
  const reason = (!site && NO_SITE) || (id && !mayEdit && NOT_ALLOWED) || (id && !defect && NO_DEFECT);
  if (reason) return <Unavailable title={title} reason={reason} onBack={navigation.goBack} />;
  return <DefectForm key={id ?? locationId} {...{ title, site, defect, navigation }} />;
};

export default DefectFormScreen;
