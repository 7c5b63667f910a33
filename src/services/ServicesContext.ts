import { createRequiredContext } from '../utils/createRequiredContext';
import type { AppServices } from './types';

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');
