import type { GarmentSource } from './garment';

function createSource(name: string, colour: string): GarmentSource {
  return { name, colour, category: 'other' };
}

const COAT = createSource('coat', 'camel');
const JEANS = createSource('jeans', 'denim');

/** The garments drawn on onboarding and on empty states. */
export const ILLUSTRATIONS = {
  coat: [COAT],
  boots: [createSource('boots', 'brown')],
  wardrobe: [createSource('tee', 'white'), COAT, JEANS],
  weekend: [createSource('sweater', 'green'), JEANS, createSource('sneaker', 'white')],
  office: [
    createSource('blazer', 'navy'),
    createSource('shirt', 'blue'),
    JEANS,
    createSource('boot', 'black'),
  ],
  evening: [
    createSource('bag', 'brown'),
    createSource('dress', 'red'),
    createSource('heel', 'black'),
  ],
};
