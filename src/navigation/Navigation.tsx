import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PageBannerContext } from '../components/Page/PageBannerContext';
import { SyncStatus } from '../components/SyncStatus';
import {
  useBackgroundSync,
  useOpenExamCheck,
} from '../hooks/queries/useBackgroundSync';
import { AccountContext } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const banner = <SyncStatus />;

/** A component of its own, so that its queries redraw no screen. */
function BackgroundSync(): null {
  useBackgroundSync();
  return null;
}

/** Apart from the rest, as a submit redraws it. */
function OpenExamCheck(): null {
  useOpenExamCheck();
  return null;
}

export function Navigation(): ReactElement {
  const account = useStore(
    useRuntime().session.store,
    session => session.account,
  );
  if (!account) return <SignedOutStack />;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries.client}>
        <BackgroundSync />
        <OpenExamCheck />
        <PageBannerContext value={banner}>
          <SignedInStack />
        </PageBannerContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
