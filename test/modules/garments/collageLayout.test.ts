import { getCollageLayout } from '../../../src/modules/garments/collageLayout';

const CELL_COUNTS = Array.from({ length: 15 }, (_, index) => index + 1);

test.each([
  [1, 1, 120],
  [3, 3, 100],
  [10, 5, 60],
])('%i cells in 300×120 take %i columns of size %i', (cellCount, columnCount, cellSize) => {
  expect(getCollageLayout(cellCount, 300, 120)).toMatchObject({ cellSize, columnCount });
});

test.each([
  [320, 110],
  [900, 700],
  [80, 300],
])('up to 15 cells fit within %i×%i', (width, height) => {
  for (const cellCount of CELL_COUNTS) {
    const { columnCount, cellSize } = getCollageLayout(cellCount, width, height);

    expect(cellSize).toBeGreaterThan(0);
    expect(columnCount * cellSize).toBeLessThanOrEqual(width);
    expect(Math.ceil(cellCount / columnCount) * cellSize).toBeLessThanOrEqual(height);
  }
});
