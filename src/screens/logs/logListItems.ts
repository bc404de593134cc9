import { startOfDay } from 'date-fns/startOfDay';
import { formatDateTime, formatLongDate } from '../../core/format/dates';
import type { LogSession } from '../../types/log';

/** Each row is an item of its own, so that the list virtualizes a day of any size. */
export type LogListItem =
  | { type: 'day'; key: string; dayMs: number }
  | { type: 'log'; key: string; session: LogSession; isLastOfDay: boolean };

/** Formatting 2,000 dates on every keystroke would delay typing. */
const searchTexts = new WeakMap<LogSession, string>();

/** Removes case and accents. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function getSearchText(session: LogSession): string {
  let text = searchTexts.get(session);
  if (text === undefined) {
    text = normalizeText(
      [
        session.name,
        session.description,
        ...session.devices.map(({ csvLabel }) => csvLabel),
        formatDateTime(session.startedAt),
        formatLongDate(session.startedAt),
      ].join(' '),
    );
    searchTexts.set(session, text);
  }
  return text;
}

/** A number matches only as a whole, so "2 Jan" finds neither 12 January nor 14:02. */
function createTermPattern(term: string): RegExp {
  const escaped = term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(
    /^\d+$/.test(term) ? `(^|[^\\d:])${escaped}(?![\\d:])` : escaped,
  );
}

/** Keeps the sessions that match every word of `query`. */
export function searchSessions(
  sessions: readonly LogSession[],
  query: string,
): readonly LogSession[] {
  const patterns = (normalizeText(query).match(/\S+/g) ?? []).map(
    createTermPattern,
  );
  return sessions.filter(session =>
    patterns.every(pattern => pattern.test(getSearchText(session))),
  );
}

/** Puts a heading before each local day of `sessions`, which are newest first. */
export function groupSessionsByDay(
  sessions: readonly LogSession[],
): LogListItem[] {
  const items: LogListItem[] = [];
  let dayMs = Infinity;
  sessions.forEach((session, index) => {
    if (session.startedAt < dayMs) {
      dayMs = startOfDay(session.startedAt).getTime();
      items.push({ type: 'day', key: `day-${dayMs}`, dayMs });
    }
    const isLastOfDay =
      index === sessions.length - 1 || sessions[index + 1].startedAt < dayMs;
    items.push({ type: 'log', key: session.id, session, isLastOfDay });
  });
  return items;
}
