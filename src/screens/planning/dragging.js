// On a phone, tasks are ticked and then a day is chosen. Only the browser drags.

export const Draggable = ({ children }) => children;

export const DropZone = ({ children }) => children(false);
