import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createTextFolding } from '../store/textFolding';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** Keeps Search's pages up to date while this screen is on show, and so never in an exam. */
export function useFoldingAhead(): void {
  const account = useAccount();
  const { clock } = useRuntime().services;
  const [folding] = useState(() => createTextFolding(account, clock));
  useFocusEffect(useCallback(() => folding.start(), [folding]));
}
