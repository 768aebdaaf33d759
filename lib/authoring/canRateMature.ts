import { ADULT_AGE, calculateAge } from '@/lib/account/age';

export function canRateMature(birthDate: string) {
  return calculateAge(birthDate) >= ADULT_AGE;
}
