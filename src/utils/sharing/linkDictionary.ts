/**
 * The preset DEFLATE dictionary: text that most records contain, which shortens a link and its QR
 * code. It is part of the link format, so a change makes every existing link unreadable.
 */
export const LINK_DICTIONARY = [
  '{"customMaterials":[{"id":"","createdAt":"2027-01-01T00:00:00.000Z","name":"","nD":1.5,',
  '"cauchyB":0.0042,"category":"Custom","description":"","updatedAt":"',
].join('');
