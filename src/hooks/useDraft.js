import { useEffect, useMemo, useRef, useState } from 'react';
import { get } from 'react-hook-form';
import { discardDraft, findDraft, keepDraft, useDrafts } from '../stores/drafts.store';

const MEMBERS_DRAFTS = { find: findDraft, keep: keepDraft, discard: discardDraft };

/** The options of `useDraft` for a form that asks for nothing but secrets. */
export const NO_DRAFT = { key: null };

const isSame = (a, b) => JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

const readableText = (values, labels) => {
  const typed = Object.keys(labels).filter((name) => String(get(values, name) ?? '').trim());
  if (Object.keys(labels).length === 1) return typed.map((name) => get(values, name)).join();
  return typed.map((name) => `${labels[name]}: ${get(values, name)}`).join('\n');
};

/**
 * Keeps the changed fields of a react-hook-form `form` on the device, and puts them back when the form with this `key`
 * is next opened. `title` names the draft under Drafts, and `labels` the fields to show there, as `{name: 'Label'}`.
 * Call `discard` once the form is saved; `form.reset()` discards too. Nothing is kept of a `password`, or of the
 * fields in `secrets`. The draft is the signed-in member's, unless another `store` is given.
 */
export const useDraft = (form, { key, title, labels = {}, secrets = [], store = MEMBERS_DRAFTS }) => {
  const [isRestored, setRestored] = useState(false);
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { title, labels, secrets: ['password', ...secrets], defaultValues: form.formState.defaultValues };
  });

  const { setValue, subscribe, reset } = form;
  useEffect(() => {
    if (!key) return;
    // The record may have come to say what the draft does, as when a save arrived and its answer did not.
    const isNews = ([name, value]) => !isSame(value, get(latest.current.defaultValues, name));
    const kept = Object.entries(store.find(key)?.values ?? {}).filter(isNews);
    if (!kept.length) store.discard(key);
    kept.forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
    setRestored(kept.length > 0);
    // The form also reports when nothing was typed, as at the end of a save, which must not bring the draft back.
    let seen = Object.fromEntries(kept);
    const keepChanges = ({ values: all, defaultValues = {} }) => {
      const changed = Object.entries(all).filter(
        ([name, value]) => !isSame(value, defaultValues[name]) && !latest.current.secrets.includes(name),
      );
      const values = JSON.parse(JSON.stringify(Object.fromEntries(changed)));
      if (isSame(values, seen)) return;
      seen = values;
      if (changed.length) {
        store.keep(key, { title: latest.current.title, values, text: readableText(values, latest.current.labels) });
      } else {
        store.discard(key);
        setRestored(false);
      }
    };
    return subscribe({ formState: { values: true }, callback: keepChanges });
  }, [key, store, setValue, subscribe]);

  const discard = () => {
    store.discard(key);
    setRestored(false);
  };
  return { isRestored, discard, startAgain: () => reset() };
};

/** The drafts that hold text, newest first, each with its `key`. */
export const useReadableDrafts = () => {
  const drafts = useDrafts();
  return useMemo(
    () =>
      Object.entries(drafts)
        .flatMap(([key, draft]) => (draft.text ? [{ ...draft, key }] : []))
        .sort((a, b) => (a.at < b.at ? 1 : -1)),
    [drafts],
  );
};
