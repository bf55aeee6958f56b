import { create } from 'zustand';

type ProgressState = { progress: { label: string; fraction: number } | null };

export const useProgressStore = create<ProgressState>(() => ({ progress: null }));

/** Blocks the screen with a progress bar until `work` settles. `onProgress` takes 0 to 1. */
export async function runWithProgress<Result>(
  label: string,
  work: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const setFraction = (fraction: number) =>
    useProgressStore.setState({ progress: { label, fraction } });
  setFraction(0);
  try {
    return await work(setFraction);
  } finally {
    useProgressStore.setState({ progress: null });
  }
}
