import { programmeSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { useLocal, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { useToday } from '../../hooks/useMyDay';
import { tell } from '../../services/platform/toast';
import { useRecords } from '../../stores/records.store';
import { minutesEachOf } from '../../utils/programmes/look-ahead';
import { previewOf } from '../../utils/programmes/preview';
import { typedNumber } from '../../utils/typed-number';

const SCHEDULE = {
  every: { count: 6, unit: 'month' },
  from: 'completion',
  leadDays: 14,
  startOn: null,
  lastDoneFieldId: null,
  regionIds: [],
  types: [],
  locationIds: [],
  excludedIds: [],
};
const BLANK = { title: '', description: '', templateId: null, assigneeId: null, ...SCHEDULE };

const each = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

const toForm = (source) => {
  const values = each(Object.keys(BLANK), (name) => source[name] ?? BLANK[name]);
  return {
    ...values,
    every: { ...values.every, count: String(values.every.count) },
    leadDays: String(values.leadDays),
    durationMin: minutesEachOf(useRecords.getState().records, source),
  };
};

const fromForm = ({ every, leadDays, ...values }) => ({
  ...values,
  every: { count: typedNumber(every.count), unit: every.unit },
  leadDays: typedNumber(leadDays),
});

const resolver = zodResolver(z.preprocess(fromForm, programmeSchema));
const scheduleSchema = programmeSchema.pick(each(Object.keys(SCHEDULE), () => true));

/** What saving the form would do, or null while its schedule is not valid. It trails the typing. */
export const usePreview = (control, id) => {
  const today = useToday();
  const { data = null } = scheduleSchema.safeParse(fromForm(useWatch({ control })));
  const schedule = JSON.parse(useDeferredValue(JSON.stringify(data)));
  return useLocal(
    ['programmePreview', id, schedule, today],
    id ? ['locations', 'programmeSites', 'tasks', 'history', 'notes', 'photos', 'visits'] : ['locations'],
    (records) => schedule && previewOf(records, { ...schedule, id }, today),
  );
};

/** Edits the `programme`, or makes a new one. */
export const useProgrammeForm = (programme) => {
  const navigation = useNavigation();
  const { run } = useOperation();
  const [timeZone, today] = [useZone(), useToday()];
  const [opened] = useState(programme);
  const [defaultValues] = useState(() => toForm(opened ?? { startOn: today }));
  const saved = useRef(false);
  const form = useForm({ resolver, defaultValues });
  const draft = useDraft(form, {
    key: `programme:${opened?.id ?? 'new'}`,
    title: opened ? `The programme ${opened.title}` : 'New programme',
    labels: { title: 'Title', description: 'Description' },
  });

  // Only what was changed here is sent, so that it never undoes what others changed meanwhile.
  const update = (values) => {
    const before = fromForm(defaultValues);
    const changed = Object.keys(before).filter((name) => JSON.stringify(values[name]) !== JSON.stringify(before[name]));
    const pick = (source) => each(changed, (name) => source[name]);
    return !changed.length || run('programme.update', { ...pick(values), id: opened.id }, pick(opened));
  };

  const store = async (values) => {
    if (saved.current || !(await (opened ? update(values) : run('programme.create', { ...values, timeZone })))) return;
    saved.current = true;
    draft.discard();
    tell('Programme saved');
    navigation.goBack();
  };

  return { form, draft, save: () => form.handleSubmit(store)(), isSaved: () => saved.current };
};
