import { surveyHealthyMotors } from '../support/healthy/survey';
import { createPhoneRig } from '../support/phone';

// Through the real library, where iOS mixes reads with notifications and Android hands values over late.
surveyHealthyMotors(createPhoneRig, { visitsInCi: 6 });
