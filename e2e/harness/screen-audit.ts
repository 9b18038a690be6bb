import type { Page } from "@playwright/test";
import { english } from "../../translations";

/** Runs in the page, so it can use nothing from this module's scope. */
function findProblems(translationAreas: string[]): string[] {
	const MINIMUM_TARGET_SIZE = 43.5;
	const CONTROL_SELECTOR =
		"button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]";
	const keyPattern = new RegExp(
		`(^|\\s)(${translationAreas.join("|")})\\.[a-z]|\\{\\{|\\bundefined\\b|\\bNaN\\b`,
	);
	const problems: string[] = [];
	const elements = Array.from(document.body.querySelectorAll("*")).filter(
		(element) =>
			element.checkVisibility() && !element.closest("[aria-hidden=true]"),
	);

	for (const element of elements) {
		const box = element.getBoundingClientRect();
		const label = element.getAttribute("aria-label") ?? "";
		const name = label || element.textContent?.trim() || "";
		const ownText = Array.from(element.childNodes)
			.filter((node) => node.nodeType === Node.TEXT_NODE)
			.map((node) => node.textContent)
			.join("");
		const isControl = element.matches(CONTROL_SELECTOR);

		if (keyPattern.test(`${ownText} ${label}`)) {
			problems.push(`missing translation: ${ownText} ${label}`);
		}
		if (isControl && name === "") {
			problems.push(
				`control without a name: ${element.outerHTML.slice(0, 160)}`,
			);
		}
		const isInline = getComputedStyle(element).display === "inline";
		if (
			isControl &&
			!isInline &&
			Math.min(box.width, box.height) < MINIMUM_TARGET_SIZE
		) {
			problems.push(`target of ${box.width}x${box.height}: ${name}`);
		}

		let isInHorizontalScroller = false;
		for (
			let parent = element.parentElement;
			parent;
			parent = parent.parentElement
		) {
			const { overflowX, textOverflow } = getComputedStyle(parent);
			isInHorizontalScroller ||=
				overflowX === "auto" || textOverflow === "ellipsis";
		}
		const isOutside = box.left < -1 || box.right > window.innerWidth + 1;
		if ((isControl || ownText.trim()) && isOutside && !isInHorizontalScroller) {
			problems.push(`horizontal overflow: ${name}`);
		}
	}
	if (document.documentElement.scrollWidth > window.innerWidth) {
		problems.push("horizontal overflow: the page scrolls sideways");
	}
	return problems;
}

/** Lists overflow, missing translations, unnamed controls and small touch targets. */
export function auditScreen(page: Page): Promise<string[]> {
	return page.evaluate(findProblems, Object.keys(english));
}
