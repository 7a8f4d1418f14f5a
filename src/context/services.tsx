import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../services';
import { keepPerVisit } from '../services/keepPerVisit';

const provide = (services: Services) => ({ ...services, ofVisit: keepPerVisit(services.motor.store) });

type Provided = ReturnType<typeof provide>;

const ServicesContext = createContext<Provided | null>(null);

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [provided] = useState(() => provide(services));
  useEffect(() => {
    // iOS is "inactive" behind its own permission and pairing prompts, which is not leaving.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') services.setForeground(state === 'active');
    });
    return () => subscription.remove();
  }, [services]);

  return <ServicesContext value={provided}>{children}</ServicesContext>;
}

export function useServices(): Provided {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it');
  return services;
}
