import { createContext, use, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../services';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  useEffect(() => {
    // iOS is "inactive" behind its own permission and pairing prompts, which is not leaving.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') services.setForeground(state === 'active');
    });
    return () => subscription.remove();
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it');
  return services;
}
