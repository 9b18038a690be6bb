import { Image } from "expo-image";
import { PixelRatio } from "react-native";
import { durations } from "~/theme/themes";

/** The widths that the server stores. Requesting only these keeps the image cache small. */
const STORED_WIDTHS = [128, 384, 1024];

type Props = { url: string; size: number; blurhash?: string | null };

/** A picked file that is not uploaded yet has a local URL, which takes no width. */
function getSizedUrl(url: string, size: number): string {
	if (!url.startsWith("http")) return url;
	const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(size);
	const width =
		STORED_WIDTHS.find((storedWidth) => storedWidth >= pixelWidth) ??
		STORED_WIDTHS.at(-1);
	return `${url}?width=${width}`;
}

export function RemoteImage({ url, size, blurhash }: Props) {
	return (
		<Image
			source={getSizedUrl(url, size)}
			placeholder={blurhash ? { blurhash } : undefined}
			placeholderContentFit="cover"
			recyclingKey={url}
			transition={durations.fade}
			style={{ width: size, height: size }}
		/>
	);
}
