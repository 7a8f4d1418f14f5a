import { createContext } from 'react';

import { TapGuard } from '../services/TapGuard';

export const TapGuardContext = createContext(new TapGuard());
