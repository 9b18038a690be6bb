import { differenceInHours } from "date-fns/differenceInHours";
import { t } from "i18next";
import { formatTime, formatWeekdayDate } from "./format-time";

const HOURS_PER_DAY = 24;

/** Returns, for example, "5 hours" or, from two days on, "3 days". */
export function formatHourCount(hourCount: number): string {
	return hourCount < 2 * HOURS_PER_DAY || hourCount % HOURS_PER_DAY !== 0
		? t("requests.hours", { count: hourCount })
		: formatDayCount(hourCount / HOURS_PER_DAY);
}

export function formatDayCount(dayCount: number): string {
	return t("requests.days", { count: dayCount });
}

function formatTimeLeft(hourCount: number): string {
	if (hourCount < 1) return t("requests.deadline.minutesLeft");
	if (hourCount < 2 * HOURS_PER_DAY) {
		return t("requests.deadline.hoursLeft", { count: hourCount });
	}
	const count = Math.floor(hourCount / HOURS_PER_DAY);
	return t("requests.deadline.daysLeft", { count });
}

/** Returns, for example, "By Fri, Jan 15, 6:04 PM · 5 days left". */
export function formatDeadline(deadlineAt: string, now = new Date()): string {
	const date = `${formatWeekdayDate(deadlineAt)}, ${formatTime(deadlineAt)}`;
	if (new Date(deadlineAt) <= now) {
		return t("requests.deadline.passed", { date });
	}
	// Rounding makes a deadline that was set a moment ago read "7 days", not "6".
	const hourCount = differenceInHours(deadlineAt, now, {
		roundingMethod: "round",
	});
	return t("requests.deadline.by", {
		date,
		timeLeft: formatTimeLeft(hourCount),
	});
}
