import { useEffect } from 'react';
import { create } from 'zustand';

const useForms = create(() => ({ unsaved: 0 }));
const count = (change) => useForms.setState(({ unsaved }) => ({ unsaved: unsaved + change }));

/** Says that this form holds something that a reload would lose. */
export const useMarkUnsaved = (isUnsaved) =>
  useEffect(() => {
    if (!isUnsaved) return;
    count(1);
    return () => count(-1);
  }, [isUnsaved]);

export const useAnyUnsaved = () => useForms(({ unsaved }) => unsaved > 0);
