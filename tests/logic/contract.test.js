import { linkContract } from '../support/linkContract';
import { createRig } from '../support/rig';

describe('the link over the simulated radio', () => linkContract(createRig));
