import { surveyHealthyMotors } from '../support/healthy/survey';
import { createRig } from '../support/rig';

surveyHealthyMotors(createRig, { visitsInCi: 30 });
