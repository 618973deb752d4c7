export type MaterialCategory =
  'Liquid' | 'Gas' | 'Glass' | 'Crystal' | 'Semiconductor' | 'Polymer' | 'Custom';

/** Which visible light passes. The index of an `opaque` material is for infrared light. */
type TransmissionClass = 'visible' | 'absorbsBlue' | 'opaque';

/** The origin of `cauchyB`: a fit to measurements, an Abbe number, the default, or no dispersion. */
type DispersionBasis = 'fitted' | 'fromAbbe' | 'default' | 'none';

interface MaterialFields {
  id: string;
  name: string;
  /** Refractive index at 589 nm, or at `indexWavelengthNm` for an opaque material. */
  nD: number;
  /** Cauchy coefficient B, in µm². */
  cauchyB: number;
  description: string;
}

export interface BuiltInMaterial extends MaterialFields {
  category: Exclude<MaterialCategory, 'Custom'>;
  builtIn: true;
  chemicalFormula: string | null;
  aliases: string[];
  indexWavelengthNm: number;
  dispersionBasis: DispersionBasis;
  /** The wavelengths whose measurements `cauchyB` was fitted to. */
  fitRangeNm: { min: number; max: number } | null;
  /** The largest difference in index between the fit and those measurements. Not displayed. */
  maxFitError: number | null;
  abbeNumber: number | null;
  transmissionClass: TransmissionClass;
  conditions: string | null;
  citation: string;
  notes: string | null;
}

export interface CustomMaterial extends MaterialFields {
  category: 'Custom';
  createdAt: string;
  updatedAt: string;
}

export type Material = BuiltInMaterial | CustomMaterial;

export interface Dispersion {
  /** Refractive index at 589 nm. */
  refractiveIndex: number;
  /** Cauchy coefficient B, in µm². */
  cauchyB: number;
}

/**
 * A copy of a material's index and Cauchy coefficient, which outlives an edit or a deletion of that
 * material. `materialId` and `name` are null for an index that the user entered.
 */
export interface MediumSnapshot extends Dispersion {
  materialId: string | null;
  name: string | null;
}

/** A medium as a simulation uses it. `category` is null for an index that the user entered. */
export interface Medium extends MediumSnapshot {
  category: MaterialCategory | null;
  transmissionClass: TransmissionClass;
  /** Draws the medium in a gray that does not reveal its index. */
  isNeutral?: boolean;
}
