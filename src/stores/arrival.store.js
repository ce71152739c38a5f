import { create } from 'zustand';

/** How the user came to the app: whether its opening link `isRead`, and the `invite` that they have yet to answer. */
export const useArrival = create(() => ({ isRead: false, invite: null }));

export const closeInvite = () => useArrival.setState({ invite: null });
