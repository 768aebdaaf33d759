import { isFuture } from 'date-fns/isFuture';

/** A cached deadline can have passed since the server sent it. */
export function canAppeal<Subject extends { appealDeadline: string | null }>(
  subject: Subject,
): subject is Subject & { appealDeadline: string } {
  return subject.appealDeadline !== null && isFuture(subject.appealDeadline);
}
