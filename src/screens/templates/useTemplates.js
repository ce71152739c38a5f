import { counted } from '@field-service/rules';
import { useLocal } from '../../hooks/useLocal';
import { byName } from '../../utils/format';
import { formatMinutes } from '../../utils/tasks/due';

/** The templates that have not been deleted, by title. */
export const useTemplates = () =>
  useLocal(['templates'], ['templates'], (records) =>
    records
      .all('templates')
      .filter(({ deleted }) => !deleted)
      .sort((a, b) => byName({ name: a.title }, { name: b.title })),
  );

export const describeTemplate = ({ checks, durationMin }) =>
  [counted(checks.length, 'check'), durationMin && formatMinutes(durationMin)].filter(Boolean).join(' · ');
