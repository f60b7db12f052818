import { planningSteps } from '#core/briefing/show.js';
import { runInTurns } from '../../concurrency/turns.js';

/** The show for the writer, and what the runner needs to know before there is a script. */
export async function planBriefing(request, now) {
  const show = await runInTurns(planningSteps(request, { now }));
  const date = new Date(now).toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: request.timeZone,
  });
  const plan = {
    title: `${request.title || 'Your portfolio'}, ${date}`,
    cohosts: show.cohosts.map(({ id, name, voice }) => ({ id, name, voice })),
    music: request.music,
    mood: show.mood,
    chapterCount: show.chapters.length,
  };
  return { show, plan };
}
