import type { ReactElement } from 'react';
import { RootNavigator } from './src/app/navigation/RootNavigator';
import { CrashGuard } from './src/app/providers/CrashGuard';
import { EngineProvider } from './src/app/providers/EngineProvider';
import { Surface } from './src/app/providers/Surface';

// The guard stands inside the engine, so that the outbox keeps sending after a screen has crashed.
export function App(): ReactElement {
  return (
    <Surface>
      <EngineProvider>
        <CrashGuard>
          <RootNavigator />
        </CrashGuard>
      </EngineProvider>
    </Surface>
  );
}
