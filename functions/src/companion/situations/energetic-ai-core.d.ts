import '@energetic-ai/core';

// The package takes this declaration from @tensorflow/tfjs-core, which it bundles and does not depend on.
declare module '@energetic-ai/core' {
  export function ready(): Promise<void>;
}
