import { checkConvergence } from './convergenceProperty';
import { setUpSyncServer } from './setUpSyncServer';

const createNetwork = setUpSyncServer();

it.each([1, 2, 3, 4, 5, 6])('three devices converge on the latest edits with seed %i', (seed) =>
  checkConvergence(createNetwork().server, seed),
);
