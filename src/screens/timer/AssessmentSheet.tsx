import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Chip } from '../../components/common/Chip';
import { Footer } from '../../components/common/Footer';
import { InlineNote } from '../../components/common/InlineNote';
import { ScrollArea } from '../../components/common/ScrollArea';
import { SheetHeader } from '../../components/common/SheetHeader';
import { useSheetExit } from '../../components/common/useSheetExit';
import { MinutesInput } from '../../components/forms/MinutesInput';
import { EmoticonPicker } from '../../components/result/EmoticonPicker';
import { ResultPreview } from '../../components/result/ResultPreview';
import { useResultForm } from '../../components/result/useResultForm';
import { MessagePlaceholder, MessagePreview } from '../../components/sharing/MessagePreview';
import { ShareSessionButton } from '../../components/sharing/ShareSessionButton';
import { MAX_RUN_SEC } from '../../constants/limits';
import { useOpenFormRegistration } from '../../context/OpenFormsContext';
import { formatSessionShareText } from '../../domain/shareText';
import { computeElapsedSec } from '../../domain/timer';
import { useShare } from '../../hooks/useShare';
import { formatTimeProgress } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { resultSaved, timerStarted } from '../../store/studySlice';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import { joinWithDot } from '../../utils/text';
import { WriteErrorNote } from '../common/WriteErrorNote';

interface AssessmentSheetProps {
  /** A paused run. It becomes done while the sheet is open if the student shares it. */
  session: Session;
  onSaved: () => void;
  onClose: () => void;
}

export function AssessmentSheet({ session, onSaved, onClose }: AssessmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const hasWriteFailed = useAppSelector((state) => state.runtime.hasWriteFailed);
  const { isClosing, closeSheet, closeSheetThen } = useSheetExit(onClose);
  const { shareSession, shareError } = useShare();
  const [elapsedSec] = useState(() => computeElapsedSec(session, Date.now()));
  const isCapped = elapsedSec === MAX_RUN_SEC;
  const [isCorrecting, setIsCorrecting] = useState(isCapped);
  const { draft, minutesInput, setEmoticon } = useResultForm(session, elapsedSec);
  useOpenFormRegistration();

  const hasValidMinutes = minutesInput.error === undefined;
  const isIncomplete = !draft.rated || !hasValidMinutes;
  const isSaved =
    session.emoticon === draft.emoticon && session.actualSec === draft.actualSec && !hasWriteFailed;

  function saveResultThen(action: () => void): void {
    if (isClosing || !hasValidMinutes) return;
    dispatch(resultSaved(session, draft));
    action();
  }

  function resumeRun(): void {
    dispatch(timerStarted(session));
    closeSheet();
  }

  const targetChip = (
    <Chip
      label={t('timer.target', { minutes: session.targetMin })}
      isSelected={draft.actualSec === session.targetMin * 60}
      onPress={() => minutesInput.onChange(String(session.targetMin))}
      style={styles.targetChip}
    />
  );
  const subtitle = joinWithDot([draft.subjectName, draft.label, formatTimeProgress(t, draft)]);
  return (
    <BottomSheet
      isClosing={isClosing}
      onDismiss={() => saveResultThen(closeSheet)}
      header={<SheetHeader title={t('assessment.title')} subtitle={subtitle} />}
    >
      <WriteErrorNote />
      <ScrollArea contentContainerStyle={styles.content}>
        {isCorrecting && <MinutesInput {...minutesInput} suggestions={targetChip} />}
        <EmoticonPicker value={draft.emoticon} onChange={setEmoticon} />
        <ResultPreview draft={draft} />
        {draft.rated ? (
          <MessagePreview message={formatSessionShareText(t, draft, today)} />
        ) : (
          <MessagePlaceholder hint={t('assessment.chooseHint')} />
        )}
      </ScrollArea>
      <Footer>
        {shareError !== null && <InlineNote message={shareError} />}
        {shareError === null && isSaved && (
          <InlineNote tone="success" message={t('assessment.saved')} />
        )}
        {session.status === 'running' && !isCapped && (
          <ButtonRow>
            <Button
              label={t('assessment.keepStudying')}
              variant="plain"
              size="pill"
              onPress={resumeRun}
            />
            {!isCorrecting && (
              <Button
                label={t('assessment.correctMinutes')}
                variant="plain"
                size="pill"
                onPress={() => setIsCorrecting(true)}
              />
            )}
          </ButtonRow>
        )}
        <ButtonRow>
          <ShareSessionButton
            session={session}
            variant="secondary"
            isDisabled={isIncomplete}
            onPress={() => saveResultThen(() => shareSession(draft))}
          />
          <Button
            label={t(isSaved ? 'actions.done' : 'actions.save')}
            isDisabled={isIncomplete}
            onPress={() => saveResultThen(() => closeSheetThen(onSaved))}
          />
        </ButtonRow>
      </Footer>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: 0 },
  targetChip: { alignSelf: 'center', paddingHorizontal: spacing.lg },
});
