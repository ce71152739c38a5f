import { create } from 'zustand';
import { createPersonalStore } from './personal';

/** The photos whose files wait on this device, as `{[id]: {problem?}}`. */
export const usePhotoQueue = create(() => ({ unsent: {} }));

export const countUnsentPhotos = ({ unsent }) => Object.keys(unsent).length;

/** What the open camera or library is for, as a `destination`: a record's `{target}` or an unsaved form's `{draftKey}`. */
export const useOpenPicker = createPersonalStore({ destination: null }, { name: 'open-picker' });
