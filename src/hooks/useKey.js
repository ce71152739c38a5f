/** Phones and tablets have no short cuts on the keyboard. */
export const useKey = () => {};
