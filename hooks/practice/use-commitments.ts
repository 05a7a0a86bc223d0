import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Commitment } from '@/domain/practice/commitment';
import { findDueCommitment, sortCommitments } from '@/services/practice/commitments';

import { useCurrentDate } from '../progress/use-current-date';
import { useRecords } from '../sync/use-records';

/** Every commitment in the journal's order: the open ones first. */
export function useCommitments(): readonly Commitment[] {
  const commitments = useRecords('commitment');
  return useMemo(() => sortCommitments(commitments), [commitments]);
}

/**
 * The commitment to ask about today. While the caller's screen `isFocused`, one whose date has passed gets its
 * `promptedDate`, after which it is returned on that date only.
 */
export function useDueCommitment(isFocused: boolean): Commitment | undefined {
  const { records, deviceStatus } = useServices();
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const commitments = useRecords('commitment');
  const currentDate = useCurrentDate();
  const commitment = useMemo(() => findDueCommitment(commitments, currentDate), [commitments, currentDate]);

  useEffect(() => {
    if (!isFocused || !isForeground || !commitment || commitment.localDate === currentDate) return;
    if (commitment.promptedDate !== currentDate) records.updateRecord(commitment, { promptedDate: currentDate });
  }, [commitment, currentDate, isFocused, isForeground, records]);

  return commitment;
}
