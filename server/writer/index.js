export async function openWriter() {
  return {
    async *write(show) {
      for (const { index } of show.chapters) yield show.perform(index);
    },
    async close() {},
  };
}
