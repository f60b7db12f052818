const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** Whether the file runs from new to old, which then holds within a day too. */
export function isNewestFirst(activities) {
  const dated = activities.filter(({ date }) => date).sort((a, b) => a.line - b.line);
  return dated.slice(1).reduce((net, { date }, at) => net + compare(date, dated[at].date), 0) < 0;
}

/** One list for each day, oldest first. A split takes effect as its day starts. */
export function byDay(activities, newestFirst) {
  const days = new Map();
  for (const activity of [...activities].sort((a, b) => compare(a.date, b.date))) {
    if (!days.has(activity.date)) days.set(activity.date, []);
    days.get(activity.date).push(activity);
  }
  return [...days.values()].map((day) => {
    const isTimed = day.every(({ time }) => time !== null);
    return day.sort(
      (a, b) =>
        (b.kind === 'split') - (a.kind === 'split') ||
        (isTimed && a.time - b.time) ||
        (newestFirst ? b.line - a.line : a.line - b.line),
    );
  });
}
