import { ApiProperty } from "@nestjs/swagger";
import { MAXIMUM_AUDIO_BYTES, MAXIMUM_IMAGE_BYTES } from "../media-limits";

/** `maxLength` of a binary string is its size in bytes. */
const FilePart = (maxLength: number) =>
	ApiProperty({ type: String, format: "binary", maxLength });

export class SongMediaDto {
	/** MP3 or M4A. */
	@FilePart(MAXIMUM_AUDIO_BYTES)
	audio?: string;

	/** JPEG, PNG or WebP. It is cropped square. */
	@FilePart(MAXIMUM_IMAGE_BYTES)
	cover?: string;
}

export class PhotoDto {
	/** JPEG, PNG or WebP. It is cropped square. */
	@FilePart(MAXIMUM_IMAGE_BYTES)
	photo: string;
}
