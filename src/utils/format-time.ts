import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { t } from "i18next";
import { deviceLocale } from "./locale";

function createFormat(options: Intl.DateTimeFormatOptions) {
	return new Intl.DateTimeFormat(deviceLocale.languageTag, options);
}

const timeFormat = createFormat({ hour: "numeric", minute: "2-digit" });
const dayFormat = createFormat({ day: "numeric", month: "short" });
const yearFormat = createFormat({
	day: "numeric",
	month: "short",
	year: "numeric",
});
const weekdayFormat = createFormat({
	weekday: "short",
	day: "numeric",
	month: "short",
});

/** Returns, for example, "6:04 PM". */
export function formatTime(timestamp: string): string {
	return timeFormat.format(new Date(timestamp));
}

/** Returns, for example, "Jan 7", with the year unless it is the current one. */
export function formatDate(timestamp: string): string {
	const date = new Date(timestamp);
	return (isThisYear(date) ? dayFormat : yearFormat).format(date);
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(timestamp: string): string {
	if (isToday(timestamp)) return t("messages.chat.today");
	if (isYesterday(timestamp)) return t("messages.chat.yesterday");
	return formatDate(timestamp);
}

/** Returns, for example, "Fri, Jan 15". */
export function formatWeekdayDate(timestamp: string): string {
	return weekdayFormat.format(new Date(timestamp));
}

/** Returns, for example, "Jan 7, 6:04 PM". */
export function formatDateTime(timestamp: string): string {
	return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns "just now", "5 min ago", "2 h ago", "yesterday" or the date. */
export function formatTimeAgo(timestamp: string): string {
	const now = new Date();
	const minuteCount = differenceInMinutes(now, timestamp);
	const hourCount = differenceInHours(now, timestamp);
	if (minuteCount < 1) return t("common.time.now");
	if (hourCount < 1) return t("common.time.minutes", { count: minuteCount });
	if (hourCount < 24) return t("common.time.hours", { count: hourCount });
	if (isYesterday(timestamp)) return t("common.time.yesterday");
	return formatDate(timestamp);
}

/** Returns, for example, "3:08". */
export function formatDuration(secondCount: number): string {
	const seconds = String(Math.floor(secondCount % 60)).padStart(2, "0");
	return `${Math.floor(secondCount / 60)}:${seconds}`;
}
