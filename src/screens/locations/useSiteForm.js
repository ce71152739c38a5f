import { codeClash, DEFAULT_RADIUS_M, locationSchema, parsePoint, writePoint } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { editOf, useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { useRecords } from '../../stores/records.store';
import { revealSite } from '../map/site-actions';

const schema = locationSchema.omit({ lat: true, lng: true }).extend({
  coordinates: z.string().refine((text) => parsePoint(text) !== null, {
    error: 'Enter a latitude (-90 to 90) and longitude (-180 to 180), such as 52.1, -1.3, or a full Google Maps link.',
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
});

/** The site form's values, its saving, its question about a town centre, and its `guard` against leaving unsaved. */
export const useSiteForm = (site) => {
  const navigation = useNavigation();
  // Edits are measured against the site as it was opened, so a teammate's change to another field stands.
  const [opened] = useState(site);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(opened), mode: 'onTouched' });
  const { run, isPending } = useOperation();
  const [townMatch, setTownMatch] = useState(null);
  const [unconfirmed, setUnconfirmed] = useState(null);

  const saved = useRef(false);

  const coordinates = form.watch('coordinates');
  const point = useMemo(() => parsePoint(coordinates), [coordinates]);
  const town = point && townMatch && writePoint(point) === writePoint(townMatch) ? townMatch.label : null;

  const fill = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const place = (found) => {
    fill('coordinates', writePoint(found));
    if (found.precision === 'town') setTownMatch(found);
    // Coordinates or a map link, pasted as the address, give the position and are no address.
    if (found.precision === 'exact') fill('address', '');
  };

  const save = async ({ coordinates: written, ...fields }) => {
    setUnconfirmed(null);
    const isUnmoved = opened && written === writePoint(opened);
    const values = { ...fields, ...(!isUnmoved && parsePoint(written)) };
    const record = await (opened ? run('location.update', ...editOf(opened, values)) : run('location.create', values));
    if (!record) return;
    saved.current = true;
    if (!opened) revealSite(record.id);
    tell('Site saved');
    navigation.goBack();
  };

  const submit = form.handleSubmit((values) => {
    const clash = codeClash(useRecords.getState().records, opened?.id, values.code);
    if (clash) return form.setError('code', { message: clash.message }, { shouldFocus: true });
    return town ? setUnconfirmed(values) : save(values);
  });

  return {
    control: form.control,
    point,
    town,
    place,
    submit,
    busy: isPending,
    townQuestion: unconfirmed && { onConfirm: () => save(unconfirmed), onClose: () => setUnconfirmed(null) },
    guard: { unsaved: form.formState.isDirty, isSaved: () => saved.current },
  };
};
