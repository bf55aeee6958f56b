import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '../modules/dates/day';
import type { ItemFields } from '../modules/items/item';
import type { ShareSelection } from '../modules/share/shareCard';

export type TabRoutes = {
  Wardrobe: undefined;
  Outfits: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  ItemForm: { itemId?: string; draft?: Partial<ItemFields> } | undefined;
  ItemDetail: { itemId: string };
  WearHistory: { itemId: string };
  OutfitForm: { presetId?: string; itemIds?: string[] } | undefined;
  OutfitDetail: { presetId: string };
  ShareCard: ShareSelection;
  Calendar: undefined;
  LogDay: { day: Day };
  Forecast: undefined;
  Export: undefined;
  Import: undefined;
  Backup: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
