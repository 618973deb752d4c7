import type { SceneTone } from '../../types/scene';
import type { ColorName } from '../theme/colors';

export const TONE_COLOR_NAMES: Record<SceneTone, ColorName> = {
  neutral: 'text',
  incidence: 'incidenceAngle',
  refraction: 'refractionAngle',
  danger: 'danger',
  success: 'success',
};
