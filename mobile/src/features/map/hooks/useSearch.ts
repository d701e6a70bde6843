import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Found } from '../../../services/database/map';
import { useBackToClose } from '../../../shared/utils';
import { useNetworkSearchQuery } from '../queries';

export interface Search {
  text: string;
  /** The last results stay while the next are read. Undefined when nothing is typed. */
  results: Found[] | undefined;
  hasFailed: boolean;
  setText(text: string): void;
  choose(found: Found): void;
  chooseFirst(): void;
  retry(): void;
}

export function useSearch(onChoose: (found: Found) => void): Search {
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState<string>();
  const isTyped = text.trim() !== '';
  const { data, currentData, isError, refetch } = useNetworkSearchQuery(
    isTyped ? text : skipToken,
  );
  useBackToClose(useIsFocused() && isTyped, () => setText(''));

  const choose = (found: Found): void => {
    setText('');
    Keyboard.dismiss();
    onChoose(found);
  };

  // A barcode reader, or a quick typist, presses Enter before the results are in.
  const chooseSubmitted = useEffectEvent((results: Found[]) => {
    setSubmitted(undefined);
    if (submitted === text && results.length > 0) {
      choose(results[0]);
    }
  });
  useEffect(() => {
    if (submitted !== undefined && currentData) {
      chooseSubmitted(currentData);
    }
  }, [submitted, currentData]);

  return {
    text,
    results: isTyped ? data : undefined,
    hasFailed: isTyped && isError,
    setText,
    choose,
    chooseFirst: () => setSubmitted(text),
    retry: refetch,
  };
}
