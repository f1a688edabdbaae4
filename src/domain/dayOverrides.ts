import type { DayOverride, OverridableField, Session } from '../types/entities';
import type { DayRecord } from '../types/state';

/** What an override protects from template changes. A session has at most one override of each. */
export type OverrideScope = 'skip' | 'order' | OverridableField;

function matchesOverride(override: DayOverride, session: Session, scope: OverrideScope): boolean {
  const overrideScope = override.kind === 'edit' ? override.field : override.kind;
  return override.templateId === session.templateId && overrideScope === scope;
}

export function hasOverride(day: DayRecord, session: Session, scope: OverrideScope): boolean {
  return day.overrides.some((override) => matchesOverride(override, session, scope));
}

/** Returns `day` unchanged for a one-off session, which has no template to override. */
export function addOverride(day: DayRecord, session: Session, scope: OverrideScope): DayRecord {
  const { date, templateId } = session;
  if (templateId === null || hasOverride(day, session, scope)) return day;

  const identity = { id: `${date}:${templateId}:${scope}`, date, templateId };
  const override: DayOverride =
    scope === 'skip' || scope === 'order'
      ? { ...identity, kind: scope }
      : { ...identity, kind: 'edit', field: scope };
  return { ...day, overrides: [...day.overrides, override] };
}

export function removeOverride(day: DayRecord, session: Session, scope: OverrideScope): DayRecord {
  const overrides = day.overrides.filter((override) => !matchesOverride(override, session, scope));
  return { ...day, overrides };
}

/** Removes the overrides whose template no longer has a session on this date. */
export function removeOrphanedOverrides(day: DayRecord): DayRecord {
  const templateIds = new Set(day.sessions.map((session) => session.templateId));
  const overrides = day.overrides.filter((override) => templateIds.has(override.templateId));
  return { ...day, overrides };
}
