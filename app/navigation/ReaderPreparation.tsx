import { useIsFocused } from '@react-navigation/native';

import { type PreparedBookOptions, usePreparedReader } from '@/hooks/reader/use-prepared-reader';

/** Prepares the Reader while its screen is focused. As a component, it keeps a change of focus from re-rendering that screen. */
export function ReaderPreparation(options: PreparedBookOptions): null {
  usePreparedReader(useIsFocused(), options);
  return null;
}
