import * as v from 'valibot';
import type { Setup } from '../../../types/records';
import { namedEntries, type Schema } from '../../forms/valueSchemas';
import { findDefinition } from '../../simulations/registry/simulations';

const identifiedSchema = v.object({ experimentId: v.string() });

/** The definition that a record names supplies the schema of its state. */
export const setupStateSchema = v.lazy(record => {
  const experimentId = v.is(identifiedSchema, record) ? record.experimentId : null;
  return findDefinition(experimentId)?.setupCodec.schema ?? v.never();
});

export const setupSchema: Schema<Setup> = v.intersect([v.object(namedEntries), setupStateSchema]);
