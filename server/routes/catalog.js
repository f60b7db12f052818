import { z } from 'zod';
import { COHOSTS } from '#core/cohosts.js';
import { THEMES } from '#core/themes.js';

const listOf = (summary, ...more) => {
  const fields = ['id', 'name', ...more];
  const entry = z.object(Object.fromEntries(fields.map((field) => [field, z.string()])));
  return { schema: { summary, response: { 200: z.array(entry) } } };
};

export default async function catalogRoutes(app) {
  const cohosts = listOf('The cohosts', 'tagline', 'accent', 'gender', 'manner', 'beat');
  app.get('/cohosts', cohosts, async () => COHOSTS);

  app.get('/themes', listOf('The music themes', 'description'), async () => THEMES);

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
