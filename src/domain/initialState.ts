import type { PersistedState } from '../types/state';

export const INITIAL_STATE: PersistedState = {
  study: { subjects: [], templates: [], months: {}, generatedThrough: null },
  settings: {
    notifyAll: false,
    notifyStart: false,
    notifyFree: false,
    freeTime: '22:00',
    style: 'banner',
    weekStart: 0,
    trendRange: 7,
  },
  scheduledAlerts: [],
};
