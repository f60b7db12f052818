import { z } from 'zod';
import { createSharedWork } from '../concurrency/shared-work.js';

export default async function healthRoutes(app, { briefings }) {
  const schema = {
    summary: 'Answers 200 when briefings can be made, and 503 with the reason when they cannot',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  // It has no rate, so that a monitor is never refused; those who ask together share one check.
  const checks = createSharedWork();
  app.get('/health', { schema, config: { rateLimit: false } }, async () => {
    await checks.run('health', briefings.checkHealth);
    return { status: 'ok' };
  });
}
