import {v4} from 'uuid';

// Hermes has no crypto. These ids only need to differ, not to be secret.
const rng = () => Uint8Array.from({length: 16}, () => Math.random() * 256);

export const newId = () => v4({rng});
