import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  finishIsolation,
  noteStatuses,
  setStage,
  setStuck,
} from '../../../services/isolation';
import type {
  IsolationStage,
  TracedIsolation,
} from '../../../services/isolation';
import { useOperation } from '../../assets';
import { useIsolationSave } from '../../map';
import { checklistOf } from '../checklist';
import type { Checklist } from '../checklist';

export interface IsolationModel extends Checklist {
  operation: ReturnType<typeof useOperation>;
  isFinishing: boolean;
  changeStage(stage: IsolationStage): void;
  markStuck(valveId: string, isStuck: boolean): void;
  setFinishing(isAsking: boolean): void;
  finish(): void;
}

export function useIsolation(traced: TracedIsolation): IsolationModel {
  const navigation = useNavigation();
  const save = useIsolationSave();
  const [isFinishing, setFinishing] = useState(false);
  const { isolation, trace } = traced;
  const { id } = isolation;

  const noteNewcomers = useEffectEvent(() => {
    const listed =
      trace.outcome === 'traced' ? [...trace.valves, ...trace.wells] : [];
    if (listed.some(asset => !isolation.before[asset.id])) {
      void save(noteStatuses(id, listed));
    }
  });
  useEffect(() => noteNewcomers(), [trace]);

  return {
    ...useMemo(() => checklistOf(traced), [traced]),
    operation: useOperation(),
    isFinishing,
    setFinishing,
    changeStage: stage => save(setStage(id, stage)),
    markStuck: (valveId, isStuck) => save(setStuck(id, valveId, isStuck)),
    finish: async () => {
      setFinishing(false);
      if (await save(finishIsolation(id))) {
        navigation.goBack();
      }
    },
  };
}
