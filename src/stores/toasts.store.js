import { createPersonalStore } from './personal';

/** The toasts that are showing or waiting, oldest first, each `{id, text, isWarning?, action?, onPress?}`. */
export const useToasts = createPersonalStore({ toasts: [] }, { outlivesRole: true });
