/**
 * The seam for a push provider. None is taken, so this version shows nothing and contacts nobody.
 * A provider's version delivers `{id, at, title, body}` at the ISO time `at`, replacing any
 * earlier notification with that id.
 */
export const NotificationService = {
  async schedule(_notification) {},
  async cancel(_id) {},
};
