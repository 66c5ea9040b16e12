import type { ComponentType } from 'react';
import type { Adapters } from '../services/adapters';
import type { ViewfinderProps } from '../services/scan/camera';
import { requiredContext } from './requiredContext';

export interface ScreenAdapters extends Adapters {
  Viewfinder: ComponentType<ViewfinderProps>;
}

export const [AdaptersContext, useAdapters] = requiredContext<ScreenAdapters>('Adapters');
