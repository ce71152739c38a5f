import { formatDate } from '../format';

/** A site field's value as people read it, or '' if there is none. */
export const formatFieldValue = ({ kind }, value) => {
  if (value === undefined || value === null) return '';
  return kind === 'date' ? formatDate(value) : String(value);
};

/** The site's values for these site fields, on one line, for a search to look through. */
export const fieldTextOf = (location, siteFields) => {
  let text = '';
  for (const { id } of siteFields) text += ` ${location.fields?.[id] ?? ''}`;
  return text;
};
