import { LIMITS, Refusal } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { uploadSites } from '../../../services/api/imports';
import { pickFile } from '../../../services/platform/pick-file';
import { useHeldTicks } from './useHeldTicks';

/** Returns `send(params, signal)`, which uploads the bytes only while the server does not have them. */
const senderOf = (fileName, bytes) => {
  const uploadId = bytes.byteLength ? randomUUID() : undefined;
  let wasSent = false;
  return (params, signal) => {
    const post = (body) => uploadSites(body, { ...params, uploadId, fileName }, signal);
    if (wasSent)
      return post().catch((error) => (error.code === 'upload_expired' ? post(bytes) : Promise.reject(error)));
    wasSent = true;
    return post(bytes);
  };
};

const paramsOf = ({ keep, kinds = {}, ...choices }) => ({
  ...choices,
  // An empty list would be left out of the query, and the server would then keep what it did last time.
  keep: keep?.length === 0 ? '' : keep,
  kind: Object.entries(kinds).map(([header, kind]) => `${kind}:${header}`),
});

const unopened = () => {
  throw new Error('That file could not be opened. Save it on this device and choose it again.');
};

const pickWithinLimit = async () => {
  const file = await pickFile().catch(unopened);
  if (file?.size > LIMITS.importBytes) throw new Refusal('body_too_large', { bytes: LIMITS.importBytes });
  return file && { name: file.name, send: senderOf(file.name, await file.read().catch(unopened)) };
};

const withChoice = (choices, field, value) => {
  // Another encoding or sheet gives other headers.
  if (['encoding', 'sheet'].includes(field)) return { sheet: choices.sheet, [field]: value };
  const next = { ...choices, keep: choices.keep?.filter((header) => header !== value), [field]: value };
  // A position is two columns or one, so choosing either way forgets the other.
  if (field === 'coordinates' && value) return { ...next, lat: undefined, lng: undefined };
  return ['lat', 'lng'].includes(field) && value ? { ...next, coordinates: undefined } : next;
};

/** The steps of an import: pick a file, preview it again after each choice, tick held rows, and confirm. */
export const useImport = () => {
  const [request, setRequest] = useState(null);
  // The server's last word on the file: a report, or as much of one as came with a refusal.
  const [reading, setReading] = useState({});
  const ticks = useHeldTicks();
  const checking = useRef(null);
  const saving = useMutation({
    mutationFn: (importId) => request.file.send({ ...paramsOf(request.choices), ...ticks.params, importId }),
  });
  const preview = useMutation({
    mutationFn: ({ file, choices, signal }) => file.send({ ...paramsOf(choices), dryRun: true }, signal),
  });

  const check = (next) => {
    checking.current?.abort();
    checking.current = new AbortController();
    setRequest(next);
    // A row was ticked for what it would change, and another choice can alter that.
    ticks.setAll(false);
    saving.reset();
    const onError = ({ code, answer }) => code === 'invalid' && setReading(answer);
    preview.mutate({ ...next, signal: checking.current.signal }, { onSuccess: setReading, onError });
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
    ticks,
    picking,
    preview,
    saving,
    choose: (field, value) => check({ ...request, choices: withChoice(request.choices, field, value) }),
    checkAgain: () => check(request),
    confirm: () => saving.mutate(randomUUID()),
  };
};
