import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import type { Attempt } from '../../core/records/attempt';
import { useAccount } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { i18n } from '../i18n';
import type { Account } from '../store/account';
import { closeModals } from '../store/modals';
import { clearNotice, showNotice } from '../store/notice';
import type { SignedInRoutes } from './routes';

type Navigator = NavigationContainerRef<SignedInRoutes>;
type StackRoute = NavigationState['routes'][number];

function attemptIdOf(route: StackRoute | undefined): string | undefined {
  const params = route?.params;
  return params && 'attemptId' in params ? String(params.attemptId) : undefined;
}

const isSitting = (route: StackRoute): boolean => route.name === 'Sitting';

function openSittingId(navigator: Navigator): string | undefined {
  if (!navigator.isReady()) return undefined;
  return attemptIdOf(navigator.getRootState()?.routes.find(isSitting));
}

/**
 * Back never re-enters a sitting. From an exam's Result it leads to the tabs, and from a
 * practice's to the screen that offered it, past the Results of the practices before.
 */
function replaceSitting(
  navigator: Navigator,
  attempts: Account['attempts'],
  ended: Attempt | undefined,
): void {
  const state = navigator.getRootState();
  if (!state) return;
  const depth =
    ended?.kind === 'practice' ? state.routes.findIndex(isSitting) : 1;
  const routes = state.routes
    .slice(0, depth)
    .filter(
      route =>
        route.name !== 'Result' ||
        attempts.find(attemptIdOf(route) ?? '')?.kind !== 'practice',
    );
  if (ended) {
    const top = state.routes.at(-1);
    const params = { attemptId: ended.id };
    routes.push(
      top?.name === 'Result' && attemptIdOf(top) === ended.id
        ? top
        : { key: `Result-${ended.id}`, name: 'Result', params },
    );
  }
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
      if (attempts.find(attemptId) && openSittingId(navigator)) {
        // The score is drawn first. Only the sitting's removal must wait for its modals.
        navigator.dispatch(StackActions.push('Result', { attemptId }));
        await new Promise<void>(resolve => clock.schedule(resolve, 0));
      }
      await closeModals(clock);
      isLeaving = false;
      if (!navigator.isReady()) return;
      const ended = attempts.find(attemptId);
      Keyboard.dismiss();
      // Any other screen waits under the Result, with whatever was typed in it.
      if (ended && !openSittingId(navigator))
        navigator.dispatch(StackActions.push('Result', { attemptId }));
      else replaceSitting(navigator, attempts, ended);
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
