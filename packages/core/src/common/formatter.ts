import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { it } from 'date-fns/locale/it';
import { memoize } from 'es-toolkit';
import type { Language } from './language';
import { MINUTE_MS } from './time';

const LOCALES = {
  en: { tag: 'en-GB', dateLocale: enGB, justNow: 'just now' },
  es: { tag: 'es-ES', dateLocale: es, justNow: 'ahora mismo' },
  it: { tag: 'it-IT', dateLocale: it, justNow: 'proprio ora' },
  de: { tag: 'de-DE', dateLocale: de, justNow: 'gerade eben' },
};

const DATE_STYLES = {
  /** Tuesday 11 May */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 11 May 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 11 May */
  short: { day: 'numeric', month: 'short' },
  /** Tue */
  weekday: { weekday: 'short' },
  /** M */
  monthInitial: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const NO_BREAK_SPACE = '\u00a0';

function createFormatter(language: Language) {
  const { tag, dateLocale, justNow } = LOCALES[language];
  const getNumberFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(tag, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const formatNumber = (value: number, fractionDigits = 0) =>
    getNumberFormat(fractionDigits).format(value);
  const formatQuantity = (value: number, unit: string, fractionDigits = 0) =>
    formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;

  return {
    language,
    formatNumber,
    formatQuantity,
    formatKm: (km: number, fractionDigits = 1) => formatQuantity(km, 'km', fractionDigits),
    formatMeters: (meters: number) => formatQuantity(meters, 'm'),
    formatEuros: (amount: number) =>
      amount.toLocaleString(tag, {
        style: 'currency',
        currency: 'EUR',
        minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
      }),
    /** 2 h 31 min */
    formatDuration: (durationMs: number) => {
      const totalMinutes = Math.floor(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutesText = formatQuantity(totalMinutes % 60, 'min');
      return hours === 0 ? minutesText : `${formatQuantity(hours, 'h')} ${minutesText}`;
    },
    /** Formats a `YYYY-MM-DD` date. */
    formatDate: (localDate: string, style: DateStyle = 'medium') =>
      getDateFormat(style).format(Date.parse(localDate)),
    /** 18:42 */
    formatTime: (timestamp: number, timeZone?: string) =>
      new Date(timestamp).toLocaleTimeString(tag, { hour: '2-digit', minute: '2-digit', timeZone }),
    /** 12 minutes ago */
    formatAge: (timestamp: number, now: number) =>
      now - timestamp < MINUTE_MS
        ? justNow
        : formatDistanceStrict(timestamp, now, {
            addSuffix: true,
            roundingMethod: 'floor',
            locale: dateLocale,
          }),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

export const getFormatter: (language: Language) => Formatter = memoize(createFormatter);
