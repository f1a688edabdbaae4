import { screen } from '@testing-library/react-native';
import { LAST_MONDAY, TODAY } from '../support/builders';
import { readStoredState, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import {
  chooseOption,
  fillField,
  getButton,
  listSharedTexts,
  openTab,
  pressAndroidBack,
  pressButton,
  runMathSession,
  saveRating,
} from '../support/userActions';

async function readStoredSession(services) {
  return (await readStoredState(services)).study.months['2027-03'][TODAY].sessions[0];
}

describe('the self-assessment', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ driver: new StateDriver().saveTemplate() });
    await runMathSession(24.5);
  });

  test('requires an emoticon for Save', () => {
    expect(getButton('Save')).toBeDisabled();
  });

  test.each([
    ['the backdrop', () => pressButton('Dismiss')],
    ['Android back', pressAndroidBack],
  ])('saves the session unrated when closed by %s', async (_name, closeSheet) => {
    await closeSheet();
    expect(await readStoredSession(services)).toMatchObject({
      status: 'done',
      actualSec: 1470,
      rated: false,
      emoticon: null,
      score: 72,
    });
  });

  test('saves the chosen emoticon when closed', async () => {
    await chooseOption('Great');
    await pressAndroidBack();
    expect(await readStoredSession(services)).toMatchObject({
      rated: true,
      emoticon: 'happy',
      score: 87,
    });
  });

  test('resumes the run on "Keep studying"', async () => {
    await pressButton('Keep studying');
    expect(await readStoredSession(services)).toMatchObject({ status: 'running', pausedAt: null });
  });

  test('stays open while the corrected minutes are invalid', async () => {
    await pressButton('Correct minutes');
    await fillField('Minutes studied', '0');
    await pressAndroidBack();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number of minutes from 1 to 360.',
    );
  });

  test('previews the message of the chosen emoticon', async () => {
    await chooseOption('Great');
    await chooseOption('Tough');
    expect(screen.getByTestId('message-preview')).toHaveTextContent(
      '✅ Math (Lecture 1) Completed / 😫 57%',
    );
  });

  describe('after Share', () => {
    beforeEach(async () => {
      await chooseOption('Great');
      await pressButton('Share Math (Lecture 1)');
    });

    test('has sent the previewed message', () => {
      expect(listSharedTexts(services)).toEqual(['✅ Math (Lecture 1) Completed / 😄 87%']);
    });

    test('is still open', () => {
      expect(screen.getByText('Saved to your diary')).toBeOnTheScreen();
    });

    test('has stored the result', async () => {
      expect((await readStoredSession(services)).score).toBe(87);
    });

    test('still saves a changed emoticon', async () => {
      await saveRating('Tough');
      expect((await readStoredSession(services)).score).toBe(57);
    });
  });
});

describe('the result of an unrated session', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({
      driver: new StateDriver()
        .saveTemplate()
        .recordSession(TODAY, { actualSec: 1470, emoticon: null }),
    });
    await pressButton(/^Math/);
  });

  test('can be rated without losing its seconds', async () => {
    await pressButton('Rate');
    await saveRating('Great');
    expect(await readStoredSession(services)).toMatchObject({ actualSec: 1470, score: 87 });
  });

  test('returns to pending after "Clear record" is confirmed', async () => {
    await pressButton('Clear record');
    await pressButton('Clear record');
    expect(await readStoredSession(services)).toMatchObject({ status: 'pending', score: null });
  });
});

test('clearing the result of a projected session returns to Stamps', async () => {
  await renderApp({ driver: new StateDriver().saveTemplate().recordSession(LAST_MONDAY) });
  await openTab('Stamps');
  await chooseOption('This month');
  await pressButton(/March 22/);
  await pressButton('Clear record');
  await pressButton('Clear record');
  expect(screen.getByText('March 2027 · 0 stamps')).toBeOnTheScreen();
});
