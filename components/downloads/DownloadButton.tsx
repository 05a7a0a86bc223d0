import type { ReactElement } from 'react';

import { RADII, SIZES } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { DownloadControl, type DownloadControlProps } from './DownloadControl';
import { DownloadStatusIcon } from './DownloadStatusIcon';
import { Touchable } from '../ui/Touchable';

/** The download control of a screen header. */
export function DownloadButton(props: DownloadControlProps): ReactElement {
  const styles = useStyles();
  return (
    <DownloadControl
      {...props}
      renderButton={(status, buttonProps) => (
        <Touchable style={styles.button} {...buttonProps}>
          <DownloadStatusIcon status={status} />
        </Touchable>
      )}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: SIZES.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: palette.controlFill,
  },
}));
