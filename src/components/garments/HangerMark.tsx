import { Path, Svg } from 'react-native-svg';
import { GARMENT_PATHS, GARMENT_VIEW_BOX } from '../../modules/garments/garmentPaths';
import { usePalette } from '../../theme/theme';

/** The app's white hanger, for a coloured background. */
export function HangerMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={GARMENT_VIEW_BOX}>
      <Path d={GARMENT_PATHS.hanger.body} fill={usePalette().inverseText} fillRule="evenodd" />
    </Svg>
  );
}
