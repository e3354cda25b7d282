import { Fragment, type ReactNode } from 'react';

import type { MapComponents } from '@/lib/dependencies';
import { useDelayedRemoval } from '@/lib/hooks/map/useDelayedRemoval';
import { useLoadedImages } from '@/lib/hooks/map/useLoadedImages';
import type { GroundImage } from '@/lib/map/groundTiles';
import { getOutlineStatus, type MapLayer } from '@/lib/map/mapLayer';
import type { MosaicSource } from '@/lib/map/mosaic';
import { isOnMap } from '@/lib/map/overlays';
import type { RadarProduct } from '@/lib/radar/selectRadar';

import { CoverageOutline } from './CoverageOutline';
import { GroundOverlay } from './GroundOverlay';

interface RadarLayersProps {
  map: MapComponents;
  layers: MapLayer[];
  groundImages: GroundImage[] | null;
  /** What the playback canvas draws in place of `groundImages`, or null. */
  canvasSources: MosaicSource[] | null;
}

function listDistinctProducts(owners: { product: RadarProduct }[]): RadarProduct[] {
  const productById = new Map(owners.map(({ product }) => [product.productId, product]));
  return [...productById.values()];
}

/** The order is fixed because Android resets a reordered polygon to its first color. */
function sortProducts(products: RadarProduct[]): RadarProduct[] {
  return [...products].sort((first, second) => first.productId.localeCompare(second.productId));
}

/** Each radar's ground overlay and outline. It adds no view, so they are direct children of the native map. */
export function RadarLayers({ map, layers, groundImages, canvasSources }: RadarLayersProps): ReactNode {
  const images = canvasSources ? null : groundImages;
  const loadedImages = useLoadedImages(images);
  // A removed radar's image holds part of its neighbours' rain until their new images have loaded.
  const products = listDistinctProducts([
    ...layers.map(({ feed }) => feed),
    ...(images ?? []),
    ...loadedImages,
  ]);
  const mountedProducts = useDelayedRemoval(products, ({ productId }) => productId);

  return sortProducts(mountedProducts).map((product) => {
    const hasProduct = (owner: { product: RadarProduct }): boolean =>
      owner.product.productId === product.productId;
    const layer = layers.find(({ feed }) => hasProduct(feed));
    const loadedImage = loadedImages.find(hasProduct);
    const drawnSource = canvasSources?.find(hasProduct) ?? loadedImage;

    return (
      <Fragment key={product.productId}>
        <GroundOverlay
          map={map}
          product={product}
          imageUri={images?.find(hasProduct)?.uri ?? null}
          loadedUri={loadedImage?.uri ?? null}
        />
        {layer && isOnMap(layer) && (
          <CoverageOutline
            map={map}
            radar={product.radar}
            rangeKm={product.rangeKm}
            status={getOutlineStatus(layer.status, drawnSource)}
            isUnknown={!drawnSource}
          />
        )}
      </Fragment>
    );
  });
}
