import { memo, type ReactElement } from 'react';
import { SimulationTile, TileGrid } from '../../component/layout/SimulationTile';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { prismChanged, selectPrismInputs } from '../../store/inputs/prismSlice';
import { getMediumName } from '../../utils/materials/media';
import { formatIndex } from '../../utils/text/formatting';
import { createPrismInputs } from '../../utils/simulations/prism/prismInputs';

/** Two rows leave room above them for a note, which would otherwise move the tapped tile. */
const MATERIAL_IDS = ['water', 'crown-glass', 'flint-glass', 'diamond'];
const THUMBNAIL_APEX_DEG = 60;
const THUMBNAIL_ENTRY_DEG = 55;

/** A tile for each of a few well-known materials, which makes it the prism's material. */
export const PrismMaterialGrid = memo(function PrismMaterialGrid(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(state => selectPrismInputs(state).medium.materialId);
  return (
    <TileGrid>
      {MATERIAL_IDS.map(materialId => {
        const medium = getBuiltInMedium(materialId);
        const inputs = createPrismInputs(medium, THUMBNAIL_APEX_DEG, THUMBNAIL_ENTRY_DEG);
        return (
          <SimulationTile
            key={materialId}
            name={getMediumName(medium)}
            summary={`Index ${formatIndex(medium.refractiveIndex)}`}
            simulation={{ kind: 'prism', inputs }}
            columnCount={2}
            isSelected={materialId === selectedId}
            testID={`prism-material-${materialId}`}
            onPress={() => dispatch(prismChanged({ medium }))}
          />
        );
      })}
    </TileGrid>
  );
});
