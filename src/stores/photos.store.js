import { create } from 'zustand';

/** The photos whose files wait on this device, as `{[id]: {problem?}}`. */
export const usePhotoQueue = create(() => ({ unsent: {} }));

export const countUnsentPhotos = ({ unsent }) => Object.keys(unsent).length;
