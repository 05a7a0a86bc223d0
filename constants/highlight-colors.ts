import type { HighlightColor } from '@/domain/sync/records';

export const HIGHLIGHT_COLORS: Record<HighlightColor, string> = {
  yellow: '#F5D76E',
  green: '#8FD6A4',
  blue: '#8FC1F2',
  pink: '#F4A6C4',
};
