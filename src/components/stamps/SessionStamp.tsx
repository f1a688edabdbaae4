import { memo } from 'react';
import type { Session } from '../../types/entities';
import { getWeekday } from '../../utils/dates';
import { EarnedStamp, PendingStamp } from './Stamp';

interface SessionStampProps {
  session: Session;
  size: number;
}

export const SessionStamp = memo(function SessionStamp({ session, size }: SessionStampProps) {
  if (session.status === 'done') {
    const { date, emoticon, score } = session;
    return <EarnedStamp size={size} weekday={getWeekday(date)} emoticon={emoticon} score={score} />;
  }
  const icon = session.status === 'running' ? 'hourglass-outline' : 'ellipsis-horizontal';
  return <PendingStamp size={size} icon={icon} />;
});
