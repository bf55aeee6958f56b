import type { Snapshot } from '../../src/modules/backup/snapshot';
import type { Day } from '../../src/modules/dates/day';
import { populateDemoSample } from './demoSample';
import { populateExtremesSample } from './extremesSample';
import { populateGeneratedSample } from './generatedSample';
import { createSnapshotBuilder } from './snapshotBuilder';
import type { SnapshotBuilder } from './snapshotBuilder';

export const SAMPLE_NAMES = ['demo', 'typical', 'heavy', 'stress', 'extremes'] as const;
type SampleName = (typeof SAMPLE_NAMES)[number];

const POPULATORS: Record<SampleName, (builder: SnapshotBuilder) => void> = {
  demo: populateDemoSample,
  typical: builder =>
    populateGeneratedSample(builder, { itemCount: 150, wearCount: 3000, dayCount: 730 }),
  heavy: builder =>
    populateGeneratedSample(builder, { itemCount: 1000, wearCount: 30_000, dayCount: 1825 }),
  stress: builder =>
    populateGeneratedSample(builder, { itemCount: 3000, wearCount: 100_000, dayCount: 3650 }),
  extremes: populateExtremesSample,
};

/** Returns the records of the sample `name`. Equal arguments give equal records. */
export function createSample(name: SampleName, today: Day, seed = 1): Snapshot {
  const builder = createSnapshotBuilder(today, seed);
  POPULATORS[name](builder);
  return builder.snapshot;
}
