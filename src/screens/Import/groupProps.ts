import type { ReviewEntry, ReviewGroup } from '@/batchJob/import/reviewCandidates';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import type { GroupTexts } from '@/presentation/import/reviewTexts';

/** What the row and the list of one group of the review share. */
export interface GroupProps {
  group: ReviewGroup;
  entries: readonly ReviewEntry[];
  failures: readonly ScanFailure[];
  /** Of `entries` and `failures` together. */
  count: number;
  selectedCount: number;
  texts: GroupTexts;
  onSelect: (entries: readonly ReviewEntry[], isOn: boolean) => void;
}
