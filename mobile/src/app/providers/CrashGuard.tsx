import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { crashReporter } from '../../services/crash';
import { forgetAddress } from '../navigation/forgetAddress';
import { FaultView } from './FaultView';

function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FaultView fault="crash" onRetry={() => resetErrorBoundary()} />;
}

/** Recovers at the map, away from the screen that failed. */
export function CrashGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={CrashView}
      onError={error => crashReporter.record(error)}
      onReset={forgetAddress}
    >
      {children}
    </ErrorBoundary>
  );
}
