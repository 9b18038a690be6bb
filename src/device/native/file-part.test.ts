import { appendFile } from "./file-part";

const NativeFormData = jest.requireActual(
	"react-native/Libraries/Network/FormData",
).default;

it("appends a part that React Native sends as a file", async () => {
	const form = new NativeFormData();

	await appendFile(form, "audio", {
		uri: "file:///a.mp3",
		name: "a.mp3",
		mimeType: "audio/mpeg",
	});

	expect(form.getParts()).toMatchObject([
		{
			uri: "file:///a.mp3",
			headers: {
				"content-disposition": 'form-data; name="audio"; filename="a.mp3"',
				"content-type": "audio/mpeg",
			},
		},
	]);
});
