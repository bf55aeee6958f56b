import type { ItemSummary } from '../../modules/items/item';
import { ItemLink } from '../items/ItemLine';
import { ListCard } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

type ItemRankingProps = {
  title: string;
  items: ItemSummary[];
  getDetail?(item: ItemSummary): string | undefined;
};

/** Renders nothing without `items`. */
export function ItemRanking({ title, items, getDetail }: ItemRankingProps) {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {items.map(item => (
          <ItemLink key={item.id} item={item} detail={getDetail?.(item)} />
        ))}
      </ListCard>
    </>
  );
}
