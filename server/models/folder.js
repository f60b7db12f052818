import { join } from 'node:path';
import envPaths from 'env-paths';

/** Models can always be fetched again, so they belong in the user's cache and not with the data. */
export const defaultModelsDir = () =>
  join(envPaths('portfolio-podcast', { suffix: '' }).cache, 'models');
