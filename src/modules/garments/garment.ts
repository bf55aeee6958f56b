import { getItemColour } from '../items/colours';
import type { Category, Item } from '../items/item';
import { splitWords } from '../text/text';
import type { GarmentShape } from './garmentPaths';

export type Garment = { shape: GarmentShape; colour: string };
export type GarmentSource = Pick<Item, 'name' | 'category' | 'colour'>;

const WORDS_BY_SHAPE: Record<GarmentShape, string> = {
  bag: 'bag handbag tote backpack clutch purse satchel',
  belt: 'belt',
  boot: 'boot boots wellies',
  coat: 'coat overcoat raincoat parka trench',
  dress: 'dress sundress gown',
  hanger: '',
  hat: 'hat cap beanie beret fedora',
  heel: 'heel heels pumps stilettos',
  jacket: 'jacket blazer bomber anorak',
  loafer: 'loafer loafers brogues flats moccasins',
  necklace: 'necklace pendant jewellery jewelry earrings bracelet',
  sandal: 'sandal sandals slides flops',
  scarf: 'scarf shawl',
  shirt: 'shirt blouse',
  shorts: 'shorts',
  skirt: 'skirt',
  sneaker: 'sneaker sneakers trainer trainers shoe shoes',
  sunglasses: 'sunglasses glasses',
  sweater: 'sweater jumper knit cardigan hoodie sweatshirt pullover turtleneck fleece',
  tank: 'tank vest cami camisole',
  tee: 'tee tshirt',
  trousers: 'trousers jeans pants chinos leggings joggers',
  watch: 'watch',
};

const SHAPE_BY_WORD = new Map(
  Object.entries(WORDS_BY_SHAPE).flatMap(([shape, words]) =>
    words.split(' ').map(word => [word, shape as GarmentShape] as const),
  ),
);

/** The first shape of each category is its default. */
const SHAPES_BY_CATEGORY: Record<Category, [GarmentShape, ...GarmentShape[]]> = {
  tops: ['tee', 'shirt', 'sweater', 'tank'],
  bottoms: ['trousers', 'skirt', 'shorts'],
  dresses: ['dress'],
  outerwear: ['coat', 'jacket'],
  shoes: ['sneaker', 'boot', 'heel', 'loafer', 'sandal'],
  bags: ['bag'],
  accessories: ['scarf', 'sunglasses', 'hat', 'belt', 'watch', 'necklace'],
  activewear: ['tank', 'trousers', 'shorts', 'tee', 'sweater', 'jacket', 'sneaker'],
  other: ['hanger', ...SHAPE_BY_WORD.values()],
};

/** The last garment word decides, so a "shirt dress" is a dress and a "dress shirt" a shirt. */
function getGarmentShape({ name, category }: GarmentSource): GarmentShape {
  const categoryShapes = SHAPES_BY_CATEGORY[category];
  const namedShape = splitWords(name.replace(/\bt[- ]shirt/i, 'tshirt'))
    .map(word => SHAPE_BY_WORD.get(word))
    .reverse()
    .find(shape => shape !== undefined && categoryShapes.includes(shape));
  return namedShape ?? categoryShapes[0];
}

export function getGarment(item: GarmentSource): Garment {
  return { shape: getGarmentShape(item), colour: getItemColour(item) };
}
