import { LIMITS, Refusal } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { http } from '../../../services/http';
import { pickFile } from '../../../services/pick-file';

const TIMEOUT_MS = 300_000;

const send = async ({ file, choices }, dryRun) => {
  const options = { params: { ...choices, dryRun }, headers: { 'Content-Type': 'application/octet-stream' } };
  return (await http.post('/imports/locations', file.bytes, { ...options, timeout: TIMEOUT_MS })).data;
};

const pickWithinLimit = async () => {
  const file = await pickFile().catch(() => {
    throw new Error('That file could not be opened. Save it on this device and choose it again.');
  });
  if (file?.bytes.byteLength > LIMITS.importBytes) throw new Refusal('body_too_large', { bytes: LIMITS.importBytes });
  return file;
};

// A position is two columns or one, so choosing either way forgets the other.
const withChoice = (choices, field, value) => {
  if (field === 'encoding') return { encoding: value };
  if (field === 'coordinates' && value) return { ...choices, lat: undefined, lng: undefined, coordinates: value };
  if (['lat', 'lng'].includes(field) && value) return { ...choices, coordinates: undefined, [field]: value };
  return { ...choices, [field]: value };
};

/** The steps of an import: pick a file, preview it again after each choice, and confirm. */
export const useImport = () => {
  const [request, setRequest] = useState(null);
  // The headers and columns last heard of, which a refusal carries too.
  const [layout, setLayout] = useState(null);
  const saving = useMutation({ mutationFn: () => send(request, false) });
  const preview = useMutation({ mutationFn: (next) => send(next, true) });

  const check = (next) => {
    setRequest(next);
    saving.reset();
    preview.mutate(next, { onSuccess: setLayout, onError: ({ answer }) => answer?.headers && setLayout(answer) });
  };
  const picking = useMutation({
    mutationFn: pickWithinLimit,
    onSuccess: (file) => {
      if (!file) return;
      setLayout(null);
      check({ file, choices: {} });
    },
  });
  const choose = (field, value) => check({ ...request, choices: withChoice(request.choices, field, value) });

  return { ...request, layout, picking, preview, saving, choose, checkAgain: () => check(request) };
};
