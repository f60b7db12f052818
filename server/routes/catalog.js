import { z } from 'zod';
import { COHOSTS } from '#core/cohosts.js';
import { THEMES } from '#core/themes.js';

const listOf = (summary, ...fields) => {
  const entry = z.object(Object.fromEntries(fields.map((field) => [field, z.string()])));
  return { schema: { summary, response: { 200: z.array(entry) } } };
};

export default async function catalogRoutes(app, { admission }) {
  const cohosts = listOf('The cohosts', 'id', 'name', 'tagline', 'accent', 'gender');
  app.get('/cohosts', cohosts, async () => COHOSTS);

  app.get('/themes', listOf('The music themes', 'id', 'name', 'description'), async () => THEMES);

  const health = {
    summary: 'Answers 200 when briefings can be made, and 503 with the reason when they cannot',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema: health, config: { rateLimit: false } }, async () => {
    await admission.capacity();
    return { status: 'ok' };
  });

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
