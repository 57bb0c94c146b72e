import type {FastLedger} from '../../model/ramadan/ledger';
import type {RamadanPeriod} from '../../model/ramadan/period';

/** What the Fasts section passes to each of its parts. */
export interface LedgerProps {
  /** The selected period. */
  period: RamadanPeriod;
  ledger: FastLedger;
}
