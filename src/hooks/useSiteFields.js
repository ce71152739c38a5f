import { liveSiteFields } from '@field-service/rules';
import { formatFieldValue } from '../utils/sites/field-values';
import { useLocal } from './useLocal';

/** The workspace's site fields, in order. */
export const useSiteFields = () =>
  useLocal(['liveSiteFields'], ['siteFields'], (records) => liveSiteFields(records.all('siteFields')));

/** The site fields that have a value at this site, each with that value as `text`. */
export const useFilledFields = (site) =>
  useSiteFields()
    .map((field) => ({ ...field, text: formatFieldValue(field, site?.fields?.[field.id]) }))
    .filter(({ text }) => text);
