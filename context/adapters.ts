import type { Adapters } from '../services/adapters';
import { requiredContext } from './requiredContext';

export const [AdaptersContext, useAdapters] = requiredContext<Adapters>('Adapters');
