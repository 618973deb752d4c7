export const MAX_CUSTOM_MATERIAL_COUNT = 500;

export const MAX_SETUP_COUNT = 2000;

/** A further calculation replaces the oldest one. */
export const MAX_CALCULATION_COUNT = 50;
