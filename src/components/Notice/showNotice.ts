import { create } from 'zustand';
import type { MessageTone } from '../InlineMessage';

export interface Notice {
  text: string;
  tone: MessageTone;
}

export const useNotice = create<{ notice: Notice | null }>(() => ({
  notice: null,
}));

/** Shows a line for a few seconds, in place of the one before it. */
export function showNotice(text: string, tone: MessageTone = 'neutral'): void {
  useNotice.setState({ notice: { text, tone } });
}
