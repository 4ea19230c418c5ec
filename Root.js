// The root component that both entry points register, built around the services that they hand in.
import { ExpoRoot } from 'expo-router';

import { CoreProvider } from './contexts/CoreContext.js';
import { createCore } from './core/createCore.js';

export function createRoot(services) {
  const core = createCore(services);
  const routes = require.context('./app');
  core.start();

  return function Root() {
    return (
      <CoreProvider core={core} services={services}>
        <ExpoRoot context={routes} />
      </CoreProvider>
    );
  };
}
