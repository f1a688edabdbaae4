import type { Locator, Page } from '@playwright/test';
import { seedPreview } from '../../dev/seedPreview';
import { i18n, type Language } from '../../src/i18n';
import type { TabRoutes } from '../../src/types/navigation';
import type { PersistedState } from '../../src/types/state';

/** A Wednesday evening. */
export const NOW = Date.parse('2027-03-24T20:12:00+09:00');
export const TODAY = '2027-03-24';

const LONG_PRESS_HOLD_MS = 1000;
const STORAGE_WRITE_DELAY_MS = 1500;

export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = i18n.getFixedT(language);
  }

  async launch({
    state,
    query = '',
    now = NOW,
  }: { state?: PersistedState; query?: string; now?: number } = {}) {
    if (state) await seedPreview(this.page, state);
    await this.page.clock.setFixedTime(now);
    await this.page.goto(`/${query}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  async relaunch(now = NOW) {
    await this.page.waitForTimeout(STORAGE_WRITE_DELAY_MS);
    await this.launch({ query: new URL(this.page.url()).search, now });
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name: string) {
    return this.getButton(name).last().click();
  }

  chooseOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  fillField(name: string, text: string) {
    return this.page.getByRole('textbox', { name }).fill(text);
  }

  openTab(name: keyof TabRoutes) {
    return this.page.getByTestId(`tab-${name}`).click();
  }

  pressRow(testId: string, index: number) {
    return this.page
      .getByTestId(testId)
      .nth(index)
      .click({ position: { x: 40, y: 30 } });
  }

  async openDate(date: string) {
    await this.openTab('Calendar');
    await this.page.getByTestId(`day-cell-${date}`).click();
  }

  async openSettings() {
    await this.openTab('MyPage');
    await this.pressButton(this.t('settings.title'));
  }

  async pickBackup(contents: string | Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.t('backup.restore'));
    const buffer = Buffer.from(contents);
    await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }

  /** Long-presses `row` and moves it over `target`, leaving the mouse button down. */
  async startDrag(row: Locator, target: Locator) {
    await row.hover({ position: { x: 40, y: 30 } });
    const { x, y } = await target.boundingBox();
    await this.page.mouse.down();
    await this.page.waitForTimeout(LONG_PRESS_HOLD_MS);
    await this.page.mouse.move(x + 40, y + 40, { steps: 20 });
  }
}
