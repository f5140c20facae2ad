/** Returns whether the comma-separated `creatorEmails` contains `email` or `*`. Case and spaces are ignored. */
export function isListedCreator(email: string, creatorEmails: string): boolean {
  const entries = creatorEmails.split(',').map((entry) => entry.trim().toLowerCase());
  return entries.includes('*') || entries.includes(email.toLowerCase());
}
