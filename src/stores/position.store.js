import { create } from 'zustand';

/** Where this device was last found, or null before the first fix. */
export const usePosition = create(() => ({ point: null }));
