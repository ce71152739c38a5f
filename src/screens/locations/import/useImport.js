import { LIMITS, Refusal } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { uploadSites } from '../../../services/api/imports';
import { pickFile } from '../../../services/platform/pick-file';

const send = ({ file, choices }, params) => uploadSites(file.bytes, { ...choices, ...params });

const unopened = () => {
  throw new Error('That file could not be opened. Save it on this device and choose it again.');
};

const pickWithinLimit = async () => {
  const file = await pickFile().catch(unopened);
  if (file?.size > LIMITS.importBytes) throw new Refusal('body_too_large', { bytes: LIMITS.importBytes });
  return file && { name: file.name, bytes: await file.read().catch(unopened) };
};

const withChoice = (choices, field, value) => {
  // Another encoding or sheet gives other headers.
  if (['encoding', 'sheet'].includes(field)) return { [field]: value };
  // A position is two columns or one, so choosing either way forgets the other.
  if (field === 'coordinates' && value) return { ...choices, lat: undefined, lng: undefined, coordinates: value };
  if (['lat', 'lng'].includes(field) && value) return { ...choices, coordinates: undefined, [field]: value };
  return { ...choices, [field]: value };
};

/** The steps of an import: pick a file, preview it again after each choice, and confirm. */
export const useImport = () => {
  const [request, setRequest] = useState(null);
  // The server's last word on the file: a report, or as much of one as came with a refusal.
  const [reading, setReading] = useState({});
  const saving = useMutation({ mutationFn: (importId) => send(request, { importId }) });
  const preview = useMutation({ mutationFn: (next) => send(next, { dryRun: true }) });

  const check = (next) => {
    setRequest(next);
    saving.reset();
    const onError = ({ code, answer }) => code === 'invalid' && setReading(answer);
    preview.mutate(next, { onSuccess: setReading, onError });
  };
  const picking = useMutation({
    mutationFn: pickWithinLimit,
    onSuccess: (file) => {
      if (!file) return;
      setReading({});
      check({ file, choices: {} });
    },
  });

  return {
    ...request,
    reading,
    picking,
    preview,
    saving,
    choose: (field, value) => check({ ...request, choices: withChoice(request.choices, field, value) }),
    checkAgain: () => check(request),
    confirm: () => saving.mutate(randomUUID()),
  };
};
