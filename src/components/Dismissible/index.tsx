import { useEffect, useEffectEvent } from 'react';
import { trackModal } from '../../store/modals';

/** Goes inside a modal, so that `closeModals` can close it and tell when it has gone. */
export function Dismissible({ onDismiss }: { onDismiss: () => void }): null {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => trackModal(() => dismiss()), []);
  return null;
}
