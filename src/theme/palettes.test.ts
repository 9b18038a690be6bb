import { getSongPalette } from "./palettes";

it("replaces a near-gray cover color with the most vivid one", () => {
	const coverColors = ["#fde8c8", "#a02078", "#ff7a30"];

	expect(getSongPalette({ id: "a", coverColors })).toEqual([
		"#ff7a30",
		"#a02078",
		"#ff7a30",
	]);
});

it("keeps the colors of a black-and-white cover", () => {
	const coverColors = ["#000000", "#808080", "#ffffff"];

	expect(getSongPalette({ id: "a", coverColors })).toEqual(coverColors);
});
