import {
  AMBIGUOUS_O,
  codeClash,
  DEFAULT_RADIUS_M,
  hasAmbiguousO,
  isSameName,
  locationSchema,
  parsePoint,
  writePoint,
} from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { editOf, useOperation } from '../../hooks/useOperation';
import { useSiteFields } from '../../hooks/useSiteFields';
import { tell } from '../../services/platform/toast';
import { useRecords } from '../../stores/records.store';
import { revealSite } from '../map/site-actions';
import { ownChangesOf, ownInputsOf, ownLabelsOf, ownSchemasOf } from './own-field-inputs';
import { useAddressLookUp } from './useAddressLookUp';

const LABELS = {
  name: 'Name',
  type: 'Type',
  code: 'Code',
  address: 'Address',
  coordinates: 'Coordinates',
  notes: 'Notes',
};
const NO_POINT =
  'Enter a latitude (-90 to 90) and longitude (-180 to 180), such as 52.1, -1.3, or a full Google Maps link.';

const detailsSchema = locationSchema.omit({ lat: true, lng: true, fields: true });
const schema = detailsSchema.extend({
  coordinates: z.string().refine((text) => parsePoint(text) !== null, {
    error: ({ input }) => (hasAmbiguousO(input) ? AMBIGUOUS_O : NO_POINT),
  }),
});

const valuesOf = (site) => ({
  name: site?.name ?? '',
  code: site?.code ?? '',
  type: site?.type ?? '',
  address: site?.address ?? '',
  regionId: site?.regionId ?? null,
  coordinates: site ? writePoint(site) : '',
  radiusM: site?.radiusM ?? DEFAULT_RADIUS_M,
  notes: site?.notes ?? '',
  // The address that the pin was placed for, and how precisely. It is in the form so that a draft keeps it.
  match: site ? { coordinates: writePoint(site), address: site.address ?? '' } : null,
});

/**
 * The site form's values, its saving, its `question` about the pin, and its `guard` against leaving unsaved. The
 * question is `about` a pin at a 'town' centre, or one that still marks the old 'address'.
 */
export const useSiteForm = (site) => {
  const navigation = useNavigation();
  const siteFields = useSiteFields();
  // Edits are measured against the site as it was opened, so a teammate's change to another field stands.
  const [opened] = useState(site);
  const form = useForm({
    resolver: useMemo(() => zodResolver(schema.extend(ownSchemasOf(siteFields))), [siteFields]),
    defaultValues: { ...valuesOf(opened), ...ownInputsOf(siteFields, opened) },
    mode: 'onTouched',
  });
  const draft = useDraft(form, {
    key: `site:${opened?.id ?? 'new'}`,
    title: opened ? `Changes to ${opened.name}` : 'New site',
    labels: { ...LABELS, ...ownLabelsOf(siteFields) },
  });
  const { run, isPending } = useOperation();
  const [asked, setAsked] = useState(null);
  const saved = useRef(false);

  const [coordinates, typedAddress, lastMatch] = form.watch(['coordinates', 'address', 'match']);
  const address = typedAddress.trim();
  const point = useMemo(() => parsePoint(coordinates), [coordinates]);
  const match = point && writePoint(point) === lastMatch?.coordinates ? lastMatch : null;

  const fill = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const place = (found) => {
    const { precision, label } = found;
    fill('coordinates', writePoint(found));
    // Coordinates or a map link, pasted as the address, give the position and are no address.
    if (precision === 'exact') fill('address', '');
    else if (precision) fill('match', { coordinates: writePoint(found), address, precision, label });
  };
  const lookUp = useAddressLookUp({ address, isPlaced: Boolean(point), onFound: place });

  const send = (typed) => {
    const isUnmoved = opened && typed.coordinates === writePoint(opened);
    const values = { ...detailsSchema.parse(typed), ...(!isUnmoved && parsePoint(typed.coordinates)) };
    const { fields, were } = ownChangesOf(siteFields, opened, typed);
    if (!opened) return run('location.create', { ...values, fields });
    const [edit, base] = editOf(opened, values);
    if (fields) return run('location.update', { ...edit, fields }, { ...base, fields: were });
    return Object.keys(base).length ? run('location.update', edit, base) : opened;
  };

  const save = async (typed) => {
    setAsked(null);
    const record = await send(typed);
    if (!record) return;
    saved.current = true;
    draft.discard();
    if (!opened) revealSite(record.id);
    tell('Site saved');
    navigation.goBack();
  };

  const submit = form.handleSubmit((typed) => {
    const clash = codeClash(useRecords.getState().records, opened?.id, typed.code);
    if (clash) return form.setError('code', { message: clash.message }, { shouldFocus: true });
    if (match?.address && address && !isSameName(match.address, address)) return setAsked({ about: 'address', typed });
    return match?.precision === 'town' ? setAsked({ about: 'town', typed }) : save(typed);
  });

  const keepPin = () =>
    asked.about === 'address' && match.precision === 'town' ? setAsked({ ...asked, about: 'town' }) : save(asked.typed);

  return {
    control: form.control,
    siteFields,
    draft,
    point,
    match,
    place,
    lookUp,
    submit,
    busy: isPending,
    question: asked && { about: asked.about, onKeep: keepPin, onClose: () => setAsked(null) },
    guard: { unsaved: form.formState.isDirty, isSaved: () => saved.current, onDiscard: draft.discard },
  };
};
