import { LIMITS, templateSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { editOf, useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { checksFromLines } from '../../utils/evidence/template-checks';
import { typedNumber } from '../../utils/typed-number';

const fromForm = (values) => ({ ...values, durationMin: typedNumber(values.durationMin) });
const resolver = zodResolver(z.preprocess(fromForm, templateSchema));

const valuesOf = ({ title = '', description = '', durationMin, checks = [] } = {}) => ({
  title,
  description,
  durationMin: String(durationMin ?? ''),
  checks,
  newChecks: '',
});

/** Edits the `template`, or makes a new one. The box `newChecks` holds lines that are not yet among the `checks`. */
export const useTemplateForm = (template) => {
  const navigation = useNavigation();
  const { run } = useOperation();
  const [opened] = useState(template);
  const isSaved = useRef(false);
  const form = useForm({ resolver, defaultValues: valuesOf(opened) });
  const draft = useDraft(form, {
    key: `template:${opened?.id ?? 'new'}`,
    title: opened ? `The template ${opened.title}` : 'New template',
    labels: { title: 'Title', description: 'Description', newChecks: 'New checks' },
  });
  const setChecks = (checks) => form.setValue('checks', checks, { shouldDirty: true, shouldValidate: true });

  const addLines = () => {
    const checks = [...form.getValues('checks'), ...checksFromLines(form.getValues('newChecks'), randomUUID)];
    if (checks.length > LIMITS.checks) {
      form.setError('newChecks', {
        message: `A template has at most ${LIMITS.checks} checks, and this makes ${checks.length}.`,
      });
      return false;
    }
    form.clearErrors('newChecks');
    form.setValue('newChecks', '', { shouldDirty: true });
    setChecks(checks);
    return true;
  };

  const finish = async (storing, confirmation) => {
    if (!(await storing)) return;
    isSaved.current = true;
    draft.discard();
    tell(confirmation);
    navigation.goBack();
  };

  const store = ({ checks, ...values }) => {
    if (!opened) return run('template.create', { ...values, checks });
    const [edit, base] = editOf(opened, values);
    if (JSON.stringify(checks) === JSON.stringify(opened.checks)) return run('template.update', edit, base);
    const newEdition = { checks, checklistId: randomUUID() };
    return run('template.update', { ...edit, ...newEdition }, { ...base, checklistId: opened.checklistId });
  };

  return {
    form,
    draft,
    setChecks,
    addLines,
    isSaved: () => isSaved.current,
    save: () =>
      !isSaved.current && addLines() && form.handleSubmit((values) => finish(store(values), 'Template saved'))(),
    remove: () => finish(run('template.delete', { id: opened.id }), 'Template deleted'),
  };
};
