import type { Transfer } from '@shellhaul/workbench/transfers/transfer';

export function verdictTone(verdicts: NonNullable<Transfer['verdicts']>): 'ok' | 'warn' | 'danger' {
  if (verdicts.different > 0) {
    return 'danger';
  }
  return verdicts.unchecked > 0 ? 'warn' : 'ok';
}
