import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { i18n } from '../i18n';
import { closeModals } from '../store/modals';
import { clearNotice, showNotice } from '../store/notice';
import type { SignedInRoutes } from './routes';

type Navigator = NavigationContainerRef<SignedInRoutes>;

function openSittingId(navigator: Navigator): string | undefined {
  if (!navigator.isReady()) return undefined;
  const params = navigator
    .getRootState()
    ?.routes.find(route => route.name === 'Sitting')?.params;
  return params && 'attemptId' in params ? String(params.attemptId) : undefined;
}

/** Leaves only the tabs under the Result, so that Back never re-enters the exam. */
function resetToTabs(navigator: Navigator, resultId?: string): void {
  const state = navigator.getRootState();
  const tabs = state?.routes[0];
  if (!tabs) return;
  const result = {
    key: `Result-${resultId}`,
    name: 'Result',
    params: { attemptId: resultId },
  };
  const routes = resultId ? [tabs, result] : [tabs];
  navigator.dispatch({
    ...CommonActions.reset({ ...state, index: routes.length - 1, routes }),
    target: state.key,
  });
}

/** Shows the Result when the open sitting ends, or a simulation runs out behind any screen. */
export function useSittingExit(navigator: Navigator): void {
  const { attempts, sittings } = useAccount();
  const { clock } = useRuntime().services;

  useEffect(() => {
    let isLeaving = false;

    async function leave(attemptId: string): Promise<void> {
      if (isLeaving) return;
      isLeaving = true;
      await closeModals(clock);
      isLeaving = false;
      if (!navigator.isReady()) return;
      const ended = attempts.find(attemptId);
      Keyboard.dismiss();
      // Any other screen waits under the Result, with whatever was typed in it.
      if (ended && !openSittingId(navigator))
        navigator.dispatch(StackActions.push('Result', { attemptId }));
      else resetToTabs(navigator, ended?.id);
      // A warning of the minutes left would now be false.
      if (ended) clearNotice();
      else showNotice(i18n.t('sitting.deletedElsewhere'), 'caution');
    }

    function leaveIfEnded(): void {
      const openId = openSittingId(navigator);
      if (openId && attempts.find(openId)?.state !== 'in_progress')
        void leave(openId);
    }

    /** A simulation begun on another phone must not interrupt this one. */
    function isInExam(): boolean {
      const openId = openSittingId(navigator);
      return attempts.store
        .getState()
        .running.some(({ id, kind }) => id === openId && kind === 'simulation');
    }

    const stops = [
      sittings.expired.subscribe(({ attemptId }) => {
        if (attemptId && !isInExam()) void leave(attemptId);
      }),
      attempts.store.subscribe(leaveIfEnded),
      // It can also end between a tap on Resume and the opening of its screen.
      navigator.addListener('state', leaveIfEnded),
    ];
    return () => stops.forEach(stop => stop());
  }, [attempts, sittings, clock, navigator]);
}
