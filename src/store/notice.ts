import { create } from 'zustand';

export type MessageTone = 'neutral' | 'correct' | 'wrong' | 'caution';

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

export function clearNotice(): void {
  useNotice.setState({ notice: null });
}
