import { CORE_STATES } from './coreStates';
import { REVIEW_STATES } from './reviewStates';
import { SETUP_STATES } from './setupStates';

export const SCREEN_STATES = [...CORE_STATES, ...REVIEW_STATES, ...SETUP_STATES];
