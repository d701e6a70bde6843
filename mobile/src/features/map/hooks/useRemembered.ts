import { useCallback, useEffect, useState } from 'react';
import { crashReporter } from '../../../services/crash';
import { settings } from '../../../services/device';
import { selectUser } from '../../../services/session';
import { useAppSelector } from '../../../services/state';

/**
 * The signed-in user's preference as it stood when the screen opened
 * (undefined while it is read, null if there is none), and a way to store it.
 */
export function useRemembered<Value>(
  name: string,
): [Value | null | undefined, (value: Value) => void] {
  const key = `map.${name}.${useAppSelector(selectUser)?.id}`;
  const [stored, setStored] = useState<Value | null>();

  useEffect(() => {
    settings.read<Value>(key).then(setStored, () => setStored(null));
  }, [key]);

  const store = useCallback(
    (value: Value) => {
      settings.write(key, value).catch(crashReporter.record);
    },
    [key],
  );
  return [stored, store];
}

/** A choice that is remembered. Null until it has been read. */
export function useChoice<Value>(
  name: string,
  initial: Value,
): [Value | null, (value: Value) => void] {
  const [remembered, remember] = useRemembered<Value>(name);
  const [chosen, setChosen] = useState<Value>();
  return [
    chosen ?? (remembered === null ? initial : remembered) ?? null,
    value => {
      setChosen(value);
      remember(value);
    },
  ];
}
