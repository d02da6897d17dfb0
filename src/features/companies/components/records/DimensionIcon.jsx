import { IconTile } from '../../../../components';
import { getDimensionIcon } from '../../dimensionIcons';
import { getDimensionTone } from '../../dimensions';

export function DimensionIcon({ dimension, count, ...tileProps }) {
  return (
    <IconTile
      icon={getDimensionIcon(dimension)}
      tone={getDimensionTone(dimension, count)}
      {...tileProps}
    />
  );
}
