import { createContext, use } from 'react';

import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Returns a getter that calls `createValue` once per Services object: one store per app, and one per test. */
export function memoizeByServices<Value>(createValue: (services: Services) => Value): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    const value = values.get(services) ?? createValue(services);
    values.set(services, value);
    return value;
  };
}
