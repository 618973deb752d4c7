import * as v from 'valibot';
import { findDefinition } from '../simulations/registry/simulations';

const valuesSchema = v.record(v.string(), v.number());
const optionsSchema = v.fallback(v.record(v.string(), v.unknown()), {});

/** Version 2 holds the `options`, wavelength and polarization of version 1 in `values`. */
export function migrateVersion1Setup(record: Record<string, unknown>): Record<string, unknown> {
  const options = v.parse(optionsSchema, record.options);
  if (record.type === 'prism') {
    return { ...record, experimentId: 'prism', values: options };
  }
  if (record.experimentId !== 'boundary') {
    const definition = findDefinition(record.experimentId);
    return definition?.migrateVersion1Values && v.is(valuesSchema, record.values)
      ? { ...record, values: definition.migrateVersion1Values(record.values) }
      : record;
  }
  const values = {
    answerMode: options.hideAnswers ? 'question' : 'all',
    showProtractor: Boolean(options.showProtractor),
    showWaves: Boolean(options.showWavefronts),
    showPartialReflection: !options.hidePartialReflection,
    showWavelength: Boolean(options.showWavelengthControl),
    wavelengthNm: record.wavelengthNm ?? 589,
    showPolarization: Boolean(options.showPolarizationControl),
    polarization: record.polarization ?? 'unpolarized',
    showRefractionChart: Boolean(options.showRefractionChart),
    showReflectanceChart: Boolean(options.showReflectanceChart),
  };
  return { ...record, values };
}
