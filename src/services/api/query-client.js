import { QueryClient } from '@tanstack/react-query';

// Calls fail with a message when there is no connection, instead of pausing unseen.
const always = { networkMode: 'always', retry: false, gcTime: 0 };

export const queryClient = new QueryClient({ defaultOptions: { queries: always, mutations: always } });
