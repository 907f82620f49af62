import {secondFactorApi} from '../../../contract/second-factor.ts';
import {read, staged, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {hostForm, hostPage} from '../../platform/pages/hosted-form.ts';
import {
  describeFactor,
  offerKey,
  renewRecoveryCodes,
  turnOff,
  turnOn,
} from './factors.ts';
import {describeRule, followNewAdministrators, setRule} from './rules.ts';
import {deleteFactor} from './second-factor.queries.ts';
import {
  continuePath,
  finishSignIn,
  secondStep,
  secondStepPage,
} from './second-step.page.ts';

/** Codes from an authenticator app, asked for after the password or the provider. */
export const secondFactorModule: Module = {
  routes: [
    read(secondFactorApi.status, describeFactor),
    read(secondFactorApi.newKey, offerKey),
    staged(secondFactorApi.turnOn, turnOn),
    staged(secondFactorApi.renewRecoveryCodes, renewRecoveryCodes),
    staged(secondFactorApi.turnOff, turnOff),
    read(secondFactorApi.rule, describeRule),
    write(secondFactorApi.setRule, setRule),
  ],
  pages(app, services) {
    hostForm(app, services, secondStepPage);
    hostPage(app, services, `${continuePath}:token`, visit =>
      finishSignIn(visit, 'passed'),
    );
  },
  furtherSignInStep: secondStep,
  async passwordReset(tx, userId, {ends_second_factor}) {
    if (ends_second_factor) {
      await deleteFactor(tx, userId);
    }
  },
  membersChanged: followNewAdministrators,
};
