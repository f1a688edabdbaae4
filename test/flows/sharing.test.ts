import { screen } from '@testing-library/react-native';
import { sessionSkipped } from '../../src/store/studySlice';
import {
  buildEnglishTemplate,
  getTemplateSessionKey,
  LAST_MONDAY,
  TODAY,
  TOMORROW,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import {
  chooseOption,
  getTopLayer,
  listSharedTexts,
  openDate,
  openTab,
  pressButton,
} from '../support/userActions';

const MATH_TEXT = '✅ Math (Lecture 1) Completed / 😄 86%';
const DAY_TEXT = [
  '📚 Wed, Mar 24 · Day score 86% · 1/2 done',
  MATH_TEXT,
  '⏳ English (Vocabulary) In progress',
].join('\n');

function createDriver() {
  return new StateDriver().saveTemplate().saveTemplate(buildEnglishTemplate()).recordSession(TODAY);
}

function getPreviewText() {
  return screen.getByTestId('message-preview').props.children;
}

test('Today, Stamps and the calendar share the previewed text', async () => {
  const services = await renderApp({ driver: createDriver() });
  await pressButton('Share today');
  await openTab('Stamps');
  const previewText = getPreviewText();
  await pressButton('Share today');
  await openDate(TODAY);
  await pressButton('Share day, March 24');
  expect([previewText, ...listSharedTexts(services)]).toEqual(Array(4).fill(DAY_TEXT));
});

test('a past day is shared with its own score', async () => {
  const services = await renderApp({ driver: createDriver(), date: TOMORROW });
  await openDate(TODAY);
  await pressButton('Share day, March 24');
  expect(listSharedTexts(services)).toEqual([
    `📚 Wed, Mar 24 · Day score 43% · 1/2 done\n${MATH_TEXT}\n⏳ English (Vocabulary) Not done`,
  ]);
});

test.each([
  ['en', 'Share today', `📚 Wed, Mar 24 · Day score 86% · 1/1 done\n${MATH_TEXT}`],
  [
    'ko',
    '오늘 기록 공유',
    '📚 3월 24일(수) · 하루 점수 86% · 1/1 완료\n✅ Math (Lecture 1) 완료 / 😄 86%',
  ],
])('a skipped session is left out in %s', async (language, buttonName, expected) => {
  const driver = createDriver().dispatch(sessionSkipped(getTemplateSessionKey(TODAY, 'english')));
  const services = await renderApp({ driver, language });
  await pressButton(buttonName);
  expect(listSharedTexts(services)).toEqual([expected]);
});

test('the Day sheet shares one done session', async () => {
  const services = await renderApp({ driver: createDriver() });
  await openDate(TODAY);
  await pressButton('Share Math (Lecture 1)');
  expect(listSharedTexts(services)).toEqual([MATH_TEXT]);
});

test('an earned stamp opens a result that can be shared', async () => {
  const services = await renderApp({ driver: createDriver() });
  await openTab('Stamps');
  await chooseOption('This month');
  await pressButton(/^Math/);
  await pressButton('Share Math (Lecture 1)');
  expect(listSharedTexts(services)).toEqual([MATH_TEXT]);
});

test('a day with only projected sessions has no share action', async () => {
  await renderApp({ driver: createDriver() });
  await openDate(LAST_MONDAY);
  expect(getTopLayer().queryByRole('button', { name: /^Share/ })).toBeNull();
});

test('a collapsed preview of 50 sessions expands to the shared text', async () => {
  const services = await renderApp({ driver: new StateDriver().addSessions(50) });
  await openTab('Stamps');
  await pressButton('Share today');
  await pressButton('Show 47 more lines');
  expect(listSharedTexts(services)).toEqual([getPreviewText()]);
});

describe('the outcome of a share', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ driver: createDriver() });
  });

  test('a dismissed sheet changes nothing', async () => {
    const expectedRows = new Map(services.storage.rows);
    await pressButton('Share today');
    expect(services.storage.rows).toEqual(expectedRows);
  });

  test('a double tap opens one sheet', async () => {
    await pressButton('Share today');
    await pressButton('Share today');
    expect(listSharedTexts(services)).toHaveLength(1);
  });

  test('a share that never settles does not block the next', async () => {
    services.shareSheet.shareText.mockReturnValue(new Promise(() => {}));
    await pressButton('Share today');
    await advanceTimers(1000);
    await pressButton('Share today');
    expect(listSharedTexts(services)).toHaveLength(2);
  });

  test('a rejection shows an error until a retry', async () => {
    services.shareSheet.shareText.mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Share today');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The share sheet didn’t open. Please try again.',
    );
    await pressButton('Share today');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
