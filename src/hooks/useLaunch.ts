import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { i18n } from '../i18n';
import type { DeviceServices } from '../services/deviceServices';
import { launchRuntime, type Runtime } from '../store/runtime';

function tellLibraries({ preferences, presence }: Runtime): void {
  const { language } = preferences.store.getState();
  const { online, foreground } = presence.store.getState();
  if (i18n.language !== language) void i18n.changeLanguage(language);
  onlineManager.setOnline(online);
  focusManager.setFocused(foreground);
}

/** Null for the moment that reading the saved sign-in takes. */
export function useLaunch(services: DeviceServices): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    const launching = launchRuntime(services).then(launched => {
      tellLibraries(launched);
      launched.preferences.store.subscribe(() => tellLibraries(launched));
      launched.presence.store.subscribe(() => tellLibraries(launched));
      setRuntime(launched);
      return launched;
    }, setFailure);
    return () => void launching.then(launched => launched?.stop());
  }, [services]);

  if (failure) throw failure;
  return runtime;
}
