import { create } from 'zustand';

export type ToastContent = {
  message: string;
  detail?: string;
  isError?: boolean;
  onUndo?: () => void;
  /** An optional next step, shown as a link under the message. */
  link?: { label: string; onPress: () => void };
};

type ToastState = { toast: (ToastContent & { id: number }) | null };

export const useToastStore = create<ToastState>(() => ({ toast: null }));

let lastToastId = 0;

/** Replaces the current toast. */
export function showToast(content: ToastContent): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...content, id: lastToastId } });
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
