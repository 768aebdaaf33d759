import type { ClaimRequest } from '@/lib/api/schema.gen';
import type { AccountStorage } from '@/lib/storage/accountStorage';

const KEY_PREFIX = 'refusedReport/';

/** A report that is only on this device: queued, or refused when it has a `refusalMessage`. */
export type UnsentReport = { claim: ClaimRequest; subjectName: string; refusalMessage?: string };
export type RefusedReport = Required<UnsentReport>;

/** The write queue drops a refused write, so its text is kept here until it is resent or discarded. */
export function storeRefusedReport(storage: AccountStorage, report: RefusedReport) {
  return storage.write(KEY_PREFIX + report.claim.id, report);
}

export function removeRefusedReport(storage: AccountStorage, claimId: string) {
  return storage.remove(KEY_PREFIX + claimId);
}

export async function listRefusedReports(storage: AccountStorage): Promise<RefusedReport[]> {
  const keys = await storage.listKeys(KEY_PREFIX);
  const reports = await Promise.all(keys.map((key) => storage.read<RefusedReport>(key)));
  return reports.filter((report) => report !== null);
}
