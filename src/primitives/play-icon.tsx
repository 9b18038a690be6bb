import Svg, { Path } from "react-native-svg";

/** Iconsax's filled play icon is split in two, and is hard to read when small. */
export function PlayIcon({ color, size }: { color: string; size: number }) {
	return (
		<Svg width={size} height={size} viewBox="0 0 24 24">
			<Path
				d="M7.5 5v14l12-7z"
				fill={color}
				stroke={color}
				strokeWidth={3}
				strokeLinejoin="round"
			/>
		</Svg>
	);
}
