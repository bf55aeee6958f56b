import type { GarmentSource } from '../garments/garment';

export const SHARE_TEMPLATES = ['item', 'wardrobe', 'outfit'] as const;
export type ShareTemplate = (typeof SHARE_TEMPLATES)[number];

export const SHARE_CARD_PIXELS = { width: 1080, height: 1350 };

export type ShareSelection = {
  template: ShareTemplate;
  itemId?: string;
  presetId?: string;
  /** The scope of the wardrobe summary. */
  includesArchived?: boolean;
};

export type ShareCardContent = {
  template: ShareTemplate;
  garments: readonly GarmentSource[];
  title: string;
  headline: string;
  unit: string;
  footnote: string;
};
