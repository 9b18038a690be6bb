import { pickSquareImage } from "./image-picker";

const mockRequestPermission = jest.fn();
const mockLaunchLibrary = jest.fn();
const mockSave = jest.fn(async () => ({ uri: "file:///square.jpg" }));
const mockContext = {
	crop: jest.fn().mockReturnThis(),
	resize: jest.fn().mockReturnThis(),
	renderAsync: jest.fn(),
};

jest.mock("expo-image-picker", () => ({
	requestMediaLibraryPermissionsAsync: () => mockRequestPermission(),
	launchImageLibraryAsync: () => mockLaunchLibrary(),
}));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: () => mockContext },
	SaveFormat: { JPEG: "jpeg" },
}));

function pickPhoto(size: { width: number; height: number }) {
	mockRequestPermission.mockResolvedValue({ granted: true });
	mockLaunchLibrary.mockResolvedValue({ assets: [{ uri: "file:///a.heic" }] });
	mockContext.renderAsync.mockResolvedValue({ ...size, saveAsync: mockSave });
	return pickSquareImage();
}

it("crops a landscape photo to its centered square", async () => {
	await pickPhoto({ width: 4000, height: 3000 });

	expect(mockContext.crop).toHaveBeenCalledWith({
		originX: 500,
		originY: 0,
		width: 3000,
		height: 3000,
	});
});

it.each([
	{ side: 3000, expectedSide: 1024 },
	{ side: 400, expectedSide: 400 },
])("resizes side=$side to $expectedSide", async ({ side, expectedSide }) => {
	await pickPhoto({ width: side, height: side });

	expect(mockContext.resize).toHaveBeenCalledWith({
		width: expectedSide,
		height: expectedSide,
	});
});

it("converts a HEIC photo to JPEG", async () => {
	const result = await pickPhoto({ width: 400, height: 400 });

	expect(mockSave).toHaveBeenCalledWith(
		expect.objectContaining({ format: "jpeg" }),
	);
	expect(result).toEqual({
		status: "picked",
		file: {
			uri: "file:///square.jpg",
			name: "image.jpg",
			mimeType: "image/jpeg",
		},
	});
});

it("reports a denied permission without opening the library", async () => {
	mockRequestPermission.mockResolvedValue({ granted: false });

	expect(await pickSquareImage()).toEqual({ status: "denied" });
	expect(mockLaunchLibrary).not.toHaveBeenCalled();
});

it("reports a canceled picker", async () => {
	mockRequestPermission.mockResolvedValue({ granted: true });
	mockLaunchLibrary.mockResolvedValue({ canceled: true, assets: null });

	expect(await pickSquareImage()).toEqual({ status: "canceled" });
});
