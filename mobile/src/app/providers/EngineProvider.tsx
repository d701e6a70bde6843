import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ClockContext } from '../../shared/utils';
import { startApp } from '../store/startApp';
import type { Start } from '../store/startApp';
import { FaultView } from './FaultView';
import { Splash } from './Splash';

export function EngineProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const [start, setStart] = useState<Start | null>(null);

  useEffect(() => {
    const starting = startApp();
    starting.then(setStart);
    return () => {
      starting.then(ended => (ended.ok ? ended.stop() : undefined));
    };
  }, [attempt]);

  const retry = (): void => {
    setStart(null);
    setAttempt(attempt + 1);
  };

  if (!start) {
    return <Splash />;
  }
  return start.ok ? (
    <Provider store={start.store}>
      <ClockContext value={start.now}>{children}</ClockContext>
    </Provider>
  ) : (
    <FaultView fault={start.fault} onRetry={retry} />
  );
}
