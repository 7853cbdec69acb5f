import { Path } from 'react-native-svg';
import { usePlanColors } from '../../theme/planColors';
import { CANOPY_LAYERS, LINE_LAYERS, STRUCTURE_LAYERS, type ObstaclePaths } from './obstaclePaths';

const LINE_WIDTH = 0.6;

/** Drawn under the bed and the shadows, so that an overhanging tree hides neither. */
export function CanopyLayers({ paths }: { paths: ObstaclePaths }) {
  const colors = usePlanColors();
  return CANOPY_LAYERS.map(
    (layer) => paths[layer] && <Path key={layer} d={paths[layer]} fill={colors[layer]} />,
  );
}

/** Drawn over the shadows. */
export function StructureLayers({ paths }: { paths: ObstaclePaths }) {
  const colors = usePlanColors();
  return (
    <>
      {STRUCTURE_LAYERS.map(
        (layer) => paths[layer] && <Path key={layer} d={paths[layer]} fill={colors[layer]} />,
      )}
      {LINE_LAYERS.map(
        (layer) =>
          paths[layer] && (
            <Path key={layer} d={paths[layer]} fill="none" stroke={colors[layer]} strokeWidth={LINE_WIDTH} />
          ),
      )}
    </>
  );
}
