import type { LocaleKey } from '../../locales/createI18n';

export type ParseResult<T> = { ok: true; value: T } | { ok: false; errorKey: LocaleKey };
