export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export type Settings = {
  currencyCode: string;
  hapticsOn: boolean;
  onboardingDone: boolean;
  appearance: Appearance;
  swipeHintDismissed: boolean;
  lastBackupAt: string | null;
};

export function createDefaultSettings(currencyCode: string): Settings {
  return {
    currencyCode,
    hapticsOn: true,
    onboardingDone: false,
    appearance: 'system',
    swipeHintDismissed: false,
    lastBackupAt: null,
  };
}
