import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { mergeFields } from '../../engine/merge.js';
import { declareRefusals, Refusal } from '../../errors.js';
import { bodyOf } from '../../schemas/fields.js';
import { tellOfConflict } from '../inbox/conflicts.js';
import { MAP_LAYER_FIELDS, mapLayerSchema } from './fields.js';

export * from './fields.js';

const MOST_LAYERS = 20;

declareRefusals({
  too_many_map_layers: [409, `A workspace can have ${MOST_LAYERS} map layers. Remove one to add another.`],
});

/** Tile addresses that the organisation may use under its sites. Devices call them, and the server never does. */
export const mapLayers = new Kind({
  name: 'mapLayers',
  noun: 'map layer',
  path: '/map-layers',
  fields: MAP_LAYER_FIELDS,
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  isFew: true,
  reads: { list: true },
  operations: {
    'mapLayer.create': {
      needs: 'workspace.manage',
      schema: mapLayerSchema,
      run: (layer, decision) => {
        const live = decision.records.all('mapLayers').filter(({ deleted }) => !deleted);
        if (live.length >= MOST_LAYERS) throw new Refusal('too_many_map_layers');
        return decision.create('mapLayers', layer);
      },
    },
    'mapLayer.update': {
      needs: 'workspace.manage',
      schema: mapLayerSchema.partial(),
      run: ({ id, ...patch }, decision) => {
        const layer = decision.find('mapLayers', id);
        const tell = (conflict) => tellOfConflict({ kind: 'mapLayers', id }, conflict, decision);
        return decision.update('mapLayers', layer, mergeFields(layer, patch, decision, tell));
      },
    },
    'mapLayer.delete': {
      needs: 'workspace.manage',
      schema: bodyOf({}),
      run: ({ id }, decision) => decision.update('mapLayers', decision.find('mapLayers', id), { deleted: true }),
    },
  },
});
