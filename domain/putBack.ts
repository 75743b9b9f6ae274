import { HEIGHT_FIELDS } from './choices';
import {
  changeAssignments,
  changeBar,
  changeModule,
  changeProfiles,
  changeTimings,
  inTurn,
} from './edits';
import type { Edit } from './schemas';
import type { Setting } from './settings';

const restore =
  ({ name, value, source }: Setting): Edit =>
  (config) => {
    switch (source.in) {
      case 'bar':
        return changeBar({ [name]: value })(config);
      case 'timings':
        return changeTimings({ [name]: value })(config);
      case 'profile': {
        const { level } = source;
        if (config.bar.responsiveness !== level)
          return changeBar({ responsiveness: level })(config);
        return changeProfiles({ [level]: { ...config.profiles[level], [name]: value } })(config);
      }
      case 'assignments': {
        const exists = config.modules.some(({ id }) => id === source.moduleId);
        return exists ? changeAssignments({ [name]: source.moduleId })(config) : config;
      }
      case 'moduleSwitch':
        return changeModule(source.moduleId, { enabled: value === 1, offByHand: source.offByHand })(
          config,
        );
      case 'moduleHeight':
        return changeModule(source.moduleId, { [HEIGHT_FIELDS[source.mode]]: value })(config);
      case 'nowhere':
        return config;
    }
  };

/** Puts each setting's value back into the stored field that it came from. */
export const putBack = (settings: Setting[]): Edit => inTurn(...settings.map(restore));
