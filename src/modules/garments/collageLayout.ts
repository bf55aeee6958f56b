type CollageLayout = { columnCount: number; cellSize: number };

/** Returns the grid that gives `cellCount` squares the largest size within `width` and `height`. */
export function getCollageLayout(cellCount: number, width: number, height: number): CollageLayout {
  let bestLayout = { columnCount: 1, cellSize: 0 };
  for (let rowCount = 1; rowCount <= cellCount; rowCount += 1) {
    const columnCount = Math.ceil(cellCount / rowCount);
    const cellSize = Math.floor(Math.min(width / columnCount, height / rowCount));
    if (cellSize > bestLayout.cellSize) {
      bestLayout = { columnCount, cellSize };
    }
  }
  return bestLayout;
}
