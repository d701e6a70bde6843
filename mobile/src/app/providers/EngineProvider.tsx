import { useCallback, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ClockContext } from '../../shared/utils';
import { holdApp } from '../store/holdApp';
import type { Start } from '../store/startApp';
import { FaultView } from './FaultView';
import { RepairNews } from './RepairNews';
import { Splash } from './Splash';

export function EngineProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const [start, setStart] = useState<Start | null>(null);

  const restart = useCallback(() => {
    setStart(null);
    setAttempt(count => count + 1);
  }, []);

  useEffect(() => {
    const { starting, release } = holdApp();
    void starting.then(started => {
      setStart(started);
      if (started.ok) {
        void started.damaged.then(restart);
      }
    });
    return release;
  }, [attempt, restart]);

  if (!start) {
    return <Splash />;
  }
  return start.ok ? (
    <Provider store={start.store}>
      <ClockContext value={start.now}>
        <RepairNews repair={start.repair}>{children}</RepairNews>
      </ClockContext>
    </Provider>
  ) : (
    <FaultView fault={start.fault} onRetry={restart} />
  );
}
