import {handle} from '../endpoint';

export const clubHandlers = [
  handle('getSavingsClub', () => ({
    cycle: null,
    earlierCycles: [],
    includedPendingIds: [],
  })),
];
