import type { User } from '@/lib/api/schema.gen';

export function hasActiveSubscription<Account extends Pick<User, 'proUntil'>>(
  user: Account,
): user is Account & { proUntil: string } {
  return user.proUntil !== null && Date.parse(user.proUntil) > Date.now();
}
