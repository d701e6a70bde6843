import { skipToken } from '@reduxjs/toolkit/query';
import type { Asset } from '@waterops/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Shown } from '../../../services/database';
import { useAssetSearchQuery } from '../queries';

export interface AssetSearch {
  text: string;
  /** The last results stay while the next are read. Undefined when nothing is typed. */
  results: Shown<Asset>[] | undefined;
  hasFailed: boolean;
  setText(text: string): void;
  choose(asset: Asset): void;
  chooseFirst(): void;
  retry(): void;
}

export function useAssetSearch(onChoose: (asset: Asset) => void): AssetSearch {
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState<string>();
  const isTyped = text.trim() !== '';
  const { data, currentData, isError, refetch } = useAssetSearchQuery(
    isTyped ? text : skipToken,
  );

  const choose = (asset: Asset): void => {
    setText('');
    Keyboard.dismiss();
    onChoose(asset);
  };

  // A barcode reader, or a quick typist, presses Enter before the results are in.
  const chooseSubmitted = useEffectEvent((results: Asset[]) => {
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
