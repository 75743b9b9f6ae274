import { HEIGHT_FIELDS, type Mode } from './choices';
import type { Assignments, Bar, BarModule, Edit, Profiles, Timings } from './schemas';

export const inTurn =
  (...edits: Edit[]): Edit =>
  (config) =>
    edits.reduce((edited, edit) => edit(edited), config);

export const changeBar =
  (change: Partial<Bar>): Edit =>
  (config) => ({ ...config, bar: { ...config.bar, ...change } });

export const changeModule =
  (moduleId: string, change: Partial<BarModule>): Edit =>
  (config) => ({
    ...config,
    modules: config.modules.map((module) =>
      module.id === moduleId ? { ...module, ...change } : module,
    ),
  });

export const changeProfiles =
  (change: Partial<Profiles>): Edit =>
  (config) => ({ ...config, profiles: { ...config.profiles, ...change } });

export const changeTimings =
  (change: Partial<Timings>): Edit =>
  (config) => ({ ...config, timings: { ...config.timings, ...change } });

export const changeAssignments =
  (change: Partial<Assignments>): Edit =>
  (config) => ({ ...config, assignments: { ...config.assignments, ...change } });

export const setInitialHeight = (moduleId: string, mode: Mode, heightMm: number): Edit =>
  changeModule(moduleId, { [HEIGHT_FIELDS[mode]]: heightMm });

export const setAllInitialHeights =
  (mode: Mode, heightMm: number): Edit =>
  (config) => ({
    ...config,
    modules: config.modules.map((module) => ({ ...module, [HEIGHT_FIELDS[mode]]: heightMm })),
  });
