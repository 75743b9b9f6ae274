// A bar apart from any phone: all of its settings, with no ids, pairing or dates. A backup file
// holds bars in this shape, so changing it changes a released format (docs/backup.md).
import { z } from 'zod';

import { BAR_FUNCTIONS, type BarFunction } from './choices';
import { type BarConfig, barConfigSchema, barSchema, moduleSchema } from './schemas';

export const portableBarSchema = z
  .object(barSchema.shape)
  .omit({ id: true, deviceId: true, deviceName: true, lastUsedAt: true, createdAt: true })
  .extend({
    profiles: barConfigSchema.shape.profiles,
    timings: barConfigSchema.shape.timings,
    /** The position of the module that performs each function. */
    assignments: z.record(z.enum(BAR_FUNCTIONS), z.int()),
    modules: z.array(moduleSchema.omit({ id: true, lastSeenAt: true })),
  });

export type PortableBar = z.infer<typeof portableBarSchema>;

const forEachFunction = <Value>(valueOf: (name: BarFunction) => Value) =>
  Object.fromEntries(BAR_FUNCTIONS.map((name) => [name, valueOf(name)])) as Record<
    BarFunction,
    Value
  >;

export function toPortableBar(config: BarConfig): PortableBar {
  const assignments = forEachFunction(
    (name) => config.modules.find(({ id }) => id === config.assignments[name])?.position,
  );
  // Parsing drops every field that the schema does not list.
  return portableBarSchema.parse({ ...config, ...config.bar, assignments });
}

/** A new, unpaired bar with these settings. */
export function fromPortableBar(
  { modules: portableModules, profiles, timings, assignments, ...bar }: PortableBar,
  newId: () => string,
  createdAt: string,
): BarConfig {
  const modules = portableModules.map((module) => ({ id: newId(), ...module, lastSeenAt: null }));
  return {
    bar: { id: newId(), ...bar, deviceId: null, deviceName: null, lastUsedAt: null, createdAt },
    modules,
    profiles,
    timings,
    // A position with no module gets an id that no module has, which the bar's schema refuses.
    assignments: forEachFunction((name) => modules[assignments[name] - 1]?.id ?? newId()),
    pending: [],
  };
}
