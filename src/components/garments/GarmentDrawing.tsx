import { memo } from 'react';
import { Path, Svg } from 'react-native-svg';
import type { Garment } from '../../modules/garments/garment';
import { GARMENT_PATHS, GARMENT_VIEW_BOX } from '../../modules/garments/garmentPaths';
import { isDarkColor } from '../../theme/color';

export const GarmentDrawing = memo(function GarmentDrawingView({
  shape,
  colour,
  size,
}: Garment & { size: number }) {
  const { body, shade, seam } = GARMENT_PATHS[shape];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={GARMENT_VIEW_BOX}>
      <Path
        d={body}
        fill={colour}
        fillRule="evenodd"
        stroke="black"
        strokeOpacity={0.25}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      {shade !== '' && <Path d={shade} fill="black" fillOpacity={0.2} />}
      {seam !== '' && (
        <Path
          d={seam}
          fill="none"
          stroke={isDarkColor(colour) ? 'white' : 'black'}
          strokeOpacity={0.28}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
