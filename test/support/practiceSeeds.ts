/** Its round on Snell's law starts with air into crown glass (1.522) at 25°, which gives 16.12°. */
export const CROWN_GLASS_SEED = 935;
