import { backup } from './backup';
import { calendar } from './calendar';
import { common } from './common';
import { csv } from './csv';
import { forecast } from './forecast';
import { itemDetail } from './itemDetail';
import { itemForm } from './itemForm';
import { items } from './items';
import { onboarding } from './onboarding';
import { outfits } from './outfits';
import { recovery } from './recovery';
import { settings } from './settings';
import { share } from './share';
import { stats } from './stats';
import { wardrobe } from './wardrobe';
import { wears } from './wears';

export const en = {
  backup,
  calendar,
  common,
  csv,
  forecast,
  itemDetail,
  itemForm,
  items,
  onboarding,
  outfits,
  recovery,
  settings,
  share,
  stats,
  wardrobe,
  wears,
};
