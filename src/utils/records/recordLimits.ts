export const MAX_CUSTOM_MATERIAL_COUNT = 500;

export const MAX_SETUP_COUNT = 2000;

export const MAX_SEQUENCE_COUNT = 50;

export const MAX_STEP_COUNT = 20;

/** In code points. A longer caption would leave a small phone no space for the controls. */
export const MAX_CAPTION_LENGTH = 120;

/** A further calculation replaces the oldest one. */
export const MAX_CALCULATION_COUNT = 50;
