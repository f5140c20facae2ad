import { QueryClient } from '@tanstack/react-query';

import { memoizeByServices } from './services-context';

// Requests fail with their own timeout and a visible error. React Query would otherwise pause them while offline
// and send them later, when the operator no longer expects it.
export const getQueryClient = memoizeByServices(
  () =>
    new QueryClient({
      defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
    }),
);
