import { getDominantColors } from "./dominant-colors";

function createPixels(...hexColors: string[]) {
	return Buffer.from(hexColors.map((color) => `${color}ff`).join(""), "hex");
}

it("orders colors by frequency", () => {
	const pixels = createPixels(
		"0000ff",
		"00ff00",
		"00ff00",
		"ff0000",
		"ff0000",
		"ff0000",
	);

	expect(getDominantColors(pixels)).toEqual(["#ff0000", "#00ff00", "#0000ff"]);
});

it("skips a shade of a color that it has taken", () => {
	const pixels = createPixels("ff0000", "ff0000", "d00000", "00ff00", "0000ff");

	expect(getDominantColors(pixels)).toEqual(["#ff0000", "#00ff00", "#0000ff"]);
});

it("repeats the color of a plain image", () => {
	expect(getDominantColors(createPixels("102030"))).toEqual([
		"#102030",
		"#102030",
		"#102030",
	]);
});
