/** A reference model of the stored records, which shares no code with the app. */
export class WardrobeModel {
  items = [];
  wears = [];
  presets = [];
  /** The ids of the items that were added together, oldest batch first. */
  itemBatches = [];

  getBatchIndex(item) {
    return this.itemBatches.findIndex(itemIds => itemIds.includes(item.id));
  }

  deleteItem(itemId) {
    this.items = this.items.filter(item => item.id !== itemId);
    this.deleteWears(wear => wear.itemId === itemId);
    for (const preset of this.presets) {
      preset.itemIds = preset.itemIds.filter(id => id !== itemId);
    }
  }

  deleteWears(predicate) {
    this.wears = this.wears.filter(wear => !predicate(wear));
  }

  /** Returns the distinct outfit logs of the remaining wears. */
  listLogs() {
    return [...new Set(this.wears.map(wear => wear.log).filter(Boolean))];
  }

  listItemFigures() {
    return this.items.map(item => {
      const days = this.wears
        .filter(wear => wear.itemId === item.id)
        .map(wear => wear.wornOn)
        .sort();
      const wearCount = days.length + item.priorWearCount;
      return {
        ...item,
        wearCount,
        firstWornOn: days.at(0) ?? null,
        lastWornOn: days.at(-1) ?? null,
        costPerWear: wearCount
          ? Math.floor((2 * item.priceMinor + wearCount) / (2 * wearCount))
          : null,
      };
    });
  }

  getTotals() {
    return {
      itemCount: this.items.length,
      unwornCount: this.listItemFigures().filter(item => item.wearCount === 0).length,
      wearCount: this.items.reduce((sum, item) => sum + item.priorWearCount, this.wears.length),
      valueMinor: this.items.reduce((sum, item) => sum + item.priceMinor, 0),
    };
  }

  listPresetFigures() {
    return this.presets
      .map(preset => ({
        ...preset,
        logCount: this.listLogs().filter(log => log.presetId === preset.id).length,
      }))
      .reverse();
  }

  /** Compares costs by cross-multiplication, so no division is rounded. */
  listSortedNames(order) {
    const compareUnworn = (first, second) => Number(!first.wearCount) - Number(!second.wearCount);
    const compareCost = (first, second) =>
      first.priceMinor * second.wearCount - second.priceMinor * first.wearCount;
    const comparators = {
      highestCost: (first, second) => compareUnworn(first, second) || compareCost(second, first),
      lowestCost: (first, second) => compareUnworn(first, second) || compareCost(first, second),
      mostWorn: (first, second) => second.wearCount - first.wearCount,
      leastWorn: (first, second) => first.wearCount - second.wearCount,
      newest: (first, second) => this.getBatchIndex(second) - this.getBatchIndex(first),
    };
    return this.listItemFigures()
      .sort(
        (first, second) =>
          comparators[order](first, second) || first.name.localeCompare(second.name),
      )
      .map(item => item.name);
  }
}
