import { parseMinutes } from '../../domain/validation';
import type { SessionDetails, TemplateDetails } from '../../types/state';
import { normalizeText } from '../../utils/text';

/** The fields as typed. */
export type SessionFormValues = Omit<SessionDetails, 'targetMin'> & { targetMin: string };
export type TemplateFormValues = SessionFormValues & Pick<TemplateDetails, 'weekdays' | 'active'>;

const DEFAULT_DETAILS: SessionDetails = {
  subjectName: '',
  label: '',
  targetMin: 30,
  startTime: null,
};

export function toFormValues(details = DEFAULT_DETAILS): SessionFormValues {
  const { subjectName, label, targetMin, startTime } = details;
  return { subjectName, label, targetMin: String(targetMin), startTime };
}

/** `values` must have passed validation. */
export function parseFormValues(values: SessionFormValues): SessionDetails {
  return {
    subjectName: normalizeText(values.subjectName),
    label: normalizeText(values.label),
    targetMin: parseMinutes(values.targetMin),
    startTime: values.startTime,
  };
}
