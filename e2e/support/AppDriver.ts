import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Conditions} from '../../dev/device/StandInPhone';
import {testCards, type TestCard} from '../../dev/processor/testCards';
import {sampleCentres, sampleClerks} from '../../dev/samples/accounts';
import {sampleVehicle} from '../../dev/testing/apiClient';
import {createI18n} from '../../src/i18n/createI18n';

/** Uses the preview as a person would. */
export class AppDriver {
  taps = 0;
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** Matches the start of the name, since a tile's name goes on with its description. */
  button(name: string) {
    const literal = name.replace(/[$()*+.?[\]]/g, '\\$&');
    return this.page.getByRole('button', {name: new RegExp(`^${literal}`)});
  }

  field(name: string) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  /** Text on the screen in front. Those behind it stay in the page. */
  text(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .first();
  }

  async tap(name: string) {
    this.taps += 1;
    await this.button(name).click();
  }

  async pick(field: string, choice: string) {
    await this.page.getByRole('combobox', {name: field}).click();
    await this.page.getByRole('radio', {name: choice}).click();
  }

  async typeCredentials({centreId, username, password} = sampleClerks.north1) {
    await this.pick(
      this.t('staff.centre'),
      Object.values(sampleCentres).find(centre => centre.id === centreId)!.name,
    );
    await this.field(this.t('staff.username')).fill(username);
    await this.field(this.t('staff.password')).fill(password);
  }

  /** From Staff Sign-in. */
  async submitSignIn(clerk = sampleClerks.north1) {
    await this.typeCredentials(clerk);
    await this.tap(this.t('staff.signIn'));
    await expect(
      this.text(this.t('staff.signedInAs', {name: clerk.name})),
    ).toBeVisible();
  }

  /** From Home. */
  async signIn(clerk = sampleClerks.north1) {
    await this.tap(this.t('staff.access'));
    await this.submitSignIn(clerk);
  }

  /** Also starts the count of taps afresh. */
  async lookUp({plate, serialLast5} = sampleVehicle) {
    await this.field(this.t('labels.plate')).fill(plate);
    await this.field(this.t('lookup.serialEnding')).fill(serialLast5);
    this.taps = 0;
    await this.tap(this.t('lookup.submit'));
  }

  /** From Home. */
  async openBankSlip(vehicle = sampleVehicle) {
    await this.tap(this.t('lookup.title'));
    await this.lookUp(vehicle);
    await this.tap(this.t('debt.payAtBank'));
    await expect(this.text(this.t('slips.bankSlip.heading'))).toBeVisible();
  }

  get checkout() {
    return this.page.frameLocator('iframe[title=Checkout]');
  }

  async enterCard(card: TestCard = testCards.visa) {
    await this.checkout.getByLabel('Número de tarjeta').fill(card.number);
    await this.checkout.getByRole('button', {name: 'Pagar'}).click();
  }

  setPhone(conditions: Partial<Conditions>) {
    return this.page.evaluate(changes => window.phone.set(changes), conditions);
  }

  /** What was printed, shared, saved or copied since the last launch. */
  outputs() {
    return this.page.evaluate(() => window.phone.outputs);
  }

  async restart() {
    await this.page.reload();
  }
}
